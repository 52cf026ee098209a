"""The MobileNetV2 backbone and the species classifier on top of it."""

from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from config import CONVOLUTION_COUNT, DROPOUT_RATE, FIRST_TRAINABLE_INDEX, HEAD_INDICES

STRIDED_INDICES = (0, 4, 10, 19, 40)
# Each of these projections adds the input of its block, which is the output at index - 3.
RESIDUAL_INDICES = (8, 14, 17, 23, 26, 29, 35, 38, 44, 47)
DEAD_CHANNEL_DEVIATION = 1e-2


def is_depthwise(index: int) -> bool:
    return index % 3 == 1


def is_projection(index: int) -> bool:
    return index % 3 == 2


class Layer(nn.Module):
    """One convolution with its optional batch normalisation and activation."""

    def __init__(self, index: int, weight: Tensor, bias: Tensor, is_normalised: bool) -> None:
        super().__init__()
        channel_count, _, kernel_size, _ = weight.shape
        self.stride = 2 if index in STRIDED_INDICES else 1
        self.padding = kernel_size // 2
        self.groups = channel_count if is_depthwise(index) else 1
        self.weight = nn.Parameter(weight)
        self.bias = None if is_normalised else nn.Parameter(bias)
        self.norm = nn.BatchNorm2d(channel_count) if is_normalised else nn.Identity()
        self.activation = nn.Identity() if is_projection(index) else nn.ReLU6(inplace=True)

    def convolve_features(self, features: Tensor) -> Tensor:
        return torch.conv2d(
            features, self.weight, self.bias, self.stride, self.padding, 1, self.groups
        )

    def forward(self, features: Tensor) -> Tensor:
        return self.activation(self.norm(self.convolve_features(features)))


class Backbone(nn.Module):
    """Maps RGB images in [-1, 1] to the outputs of all convolutions."""

    def __init__(self, weights_path: Path, first_trainable_index: int = CONVOLUTION_COUNT) -> None:
        super().__init__()
        arrays = np.load(weights_path)
        self.layers = nn.ModuleList()
        for index in range(CONVOLUTION_COUNT):
            is_trainable = index >= first_trainable_index
            weight = torch.tensor(arrays[f"weight_{index}"])
            bias = torch.tensor(arrays[f"bias_{index}"])
            layer = Layer(index, weight, bias, is_trainable and not is_depthwise(index))
            self.layers.append(layer.requires_grad_(is_trainable))
        self.to(memory_format=torch.channels_last)

    def forward(self, images: Tensor) -> list[Tensor]:
        outputs: list[Tensor] = []
        features = images.contiguous(memory_format=torch.channels_last)
        for index, layer in enumerate(self.layers):
            features = layer(features)
            if index in RESIDUAL_INDICES:
                features = features + outputs[index - 3]
            outputs.append(features)
        return outputs

    def get_channel_count(self, index: int) -> int:
        return len(self.layers[index].weight)


class Classifier(nn.Module):
    """Returns the label logits and the outputs of all convolutions."""

    def __init__(self, weights_path: Path, label_count: int) -> None:
        super().__init__()
        self.backbone = Backbone(weights_path, FIRST_TRAINABLE_INDEX)
        feature_count = sum(self.backbone.get_channel_count(index) for index in HEAD_INDICES)
        self.dropout = nn.Dropout(DROPOUT_RATE)
        self.head = nn.Linear(feature_count, label_count)

    def forward(self, images: Tensor) -> tuple[Tensor, list[Tensor]]:
        outputs = self.backbone(images)
        pooled = torch.cat([outputs[index].mean((2, 3)) for index in HEAD_INDICES], dim=1)
        return self.head(self.dropout(pooled)), outputs


@torch.no_grad()
def initialise_trainable_layers(backbone: Backbone, weights_path: Path, images: Tensor) -> None:
    """Fits each batch normalisation to the pretrained output and reinitialises dead channels."""
    pretrained = Backbone(weights_path)
    outputs = pretrained(images)
    is_dead = [output.std((0, 2, 3)) < DEAD_CHANNEL_DEVIATION for output in outputs]
    for index in range(FIRST_TRAINABLE_INDEX, CONVOLUTION_COUNT):
        layer = backbone.layers[index]
        if is_depthwise(index):
            mask = is_dead[index] | is_dead[index - 1]
            layer.weight[mask] = torch.randn_like(layer.weight[mask]) / 3
            layer.bias[mask] = 0.1
            continue
        activations = pretrained.layers[index].convolve_features(outputs[index - 1])
        deviation, mean = torch.std_mean(activations, (0, 2, 3))
        mask = is_dead[index]
        layer.norm.weight.copy_(deviation.masked_fill(mask, 1))
        layer.norm.bias.copy_(mean.masked_fill(mask, 0))
        if is_projection(index):
            layer.weight[:, is_dead[index - 1] | is_dead[index - 2]] = 0
        layer.weight[mask] = torch.randn_like(layer.weight[mask])
        layer.weight.copy_(nn.functional.normalize(layer.weight, dim=1))
