"""Draws augmented training batches."""

import random
from collections import Counter
from itertools import accumulate

import torch
from PIL import Image
from torch import Tensor

from augmentation import augment_image, cut_out_ellipse, cut_out_fish, paste_fish
from config import OTHER_LABEL
from dataset import Sample

PASTE_PROBABILITY = 0.75
ELLIPSE_PROBABILITY = 0.3
SIDE_VIEW_ASPECT_RATIO = 1.45
MIXUP_PROBABILITY = 0.25


class Sampler:
    def __init__(
        self, samples: list[Sample], labels: list[str], size: int, unlabelled_fraction: float
    ) -> None:
        self.labels = labels
        self.size = size
        self.unlabelled_fraction = unlabelled_fraction
        self.labelled = [sample for sample in samples if sample.label]
        self.unlabelled = [sample for sample in samples if not sample.label]
        self.scenes = [sample for sample in samples if sample.kind == "scene"]
        if not self.labelled or not self.unlabelled or not self.scenes:
            raise ValueError("The manifests must list labelled, unlabelled and scene images")
        # Each label is drawn in proportion to the square root of its image count.
        counts = Counter(sample.label for sample in self.labelled)
        weights = (counts[sample.label] ** -0.5 for sample in self.labelled)
        self.cumulative_weights = list(accumulate(weights))

    def compose_image(self, sample: Sample) -> Image.Image:
        """Pastes some fish onto scenes, so that the background does not predict the species."""
        image = Image.open(sample.path).convert("RGB")
        if sample.label in ("", OTHER_LABEL) or random.random() > PASTE_PROBABILITY:
            return image
        cutout = cut_out_fish(image)
        is_side_view = image.width / image.height >= SIDE_VIEW_ASPECT_RATIO
        if not cutout and is_side_view and random.random() < ELLIPSE_PROBABILITY:
            cutout = cut_out_ellipse(image)
        if not cutout:
            return image
        return paste_fish(cutout, Image.open(random.choice(self.scenes).path).convert("RGB"))

    def draw_view(self) -> tuple[Tensor, Tensor]:
        target = torch.zeros(len(self.labels))
        if random.random() < self.unlabelled_fraction:
            sample = random.choice(self.unlabelled)
        else:
            [sample] = random.choices(self.labelled, cum_weights=self.cumulative_weights)
            target[self.labels.index(sample.label)] = 1
        return augment_image(self.compose_image(sample), self.size), target

    def draw_batch(self, batch_size: int) -> tuple[Tensor, Tensor]:
        """Returns images [batch_size, 3, size, size] and soft targets [batch_size, labels]."""
        views = [self.draw_view() for _ in range(batch_size)]
        images = torch.stack([image for image, _ in views])
        targets = torch.stack([target for _, target in views])
        mixup = torch.rand(batch_size, 1) / 2 * (torch.rand(batch_size, 1) < MIXUP_PROBABILITY)
        return (
            images.lerp(images.roll(1, 0), mixup[:, :, None, None]),
            targets.lerp(targets.roll(1, 0), mixup),
        )
