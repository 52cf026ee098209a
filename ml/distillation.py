"""The training loss: feature distillation from the teacher plus cross-entropy."""

import torch
from torch import Tensor, nn

from config import DISTILLATION_INDICES, LABEL_SMOOTHING
from network import Backbone, Classifier


def select_features(outputs: list[Tensor]) -> list[Tensor]:
    """Returns the distilled feature maps and the pooled last output, with channels last."""
    feature_maps = [outputs[index].permute(0, 2, 3, 1) for index in DISTILLATION_INDICES]
    return [features.flatten(0, 2) for features in feature_maps] + [outputs[-1].mean((2, 3))]


class Distillation(nn.Module):
    """Holds the student and the linear adapters, which the export omits."""

    def __init__(self, student: Classifier) -> None:
        super().__init__()
        self.student = student
        channel_counts = [
            student.backbone.get_channel_count(index) for index in (*DISTILLATION_INDICES, -1)
        ]
        self.adapters = nn.ModuleList(nn.Linear(count, count) for count in channel_counts)
        for adapter in self.adapters:
            nn.init.zeros_(adapter.weight)

    def forward(
        self, images: Tensor, targets: Tensor, teacher_features: list[Tensor]
    ) -> tuple[Tensor, Tensor]:
        """Returns both losses. The `targets` row of an unlabelled image is zero."""
        logits, outputs = self.student(images)
        distillation_loss = sum(
            nn.functional.mse_loss(adapter(actual), expected)
            for adapter, actual, expected in zip(
                self.adapters, select_features(outputs), teacher_features, strict=True
            )
        )
        smoothed = torch.lerp(targets, targets.mean(1, keepdim=True), LABEL_SMOOTHING)
        return distillation_loss, nn.functional.cross_entropy(logits, smoothed)


class Teacher:
    """Computes features that are standardised per channel over `reference_images`."""

    def __init__(self, backbone: Backbone, reference_images: Tensor) -> None:
        self.backbone = backbone
        self.statistics = [
            torch.std_mean(features, 0) for features in select_features(backbone(reference_images))
        ]

    def compute_features(self, images: Tensor) -> list[Tensor]:
        return [
            (features - mean) / (deviation + 0.1 * deviation.mean())
            for features, (deviation, mean) in zip(
                select_features(self.backbone(images)), self.statistics, strict=True
            )
        ]
