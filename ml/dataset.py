"""Reads image manifests and label lists."""

import csv
import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from config import INPUT_SIZE, MAXIMUM_CROPPED_ASPECT_RATIO


@dataclass(frozen=True)
class Sample:
    path: Path
    label: str
    """A label of labels.json, or empty for an image that is used for distillation only."""
    kind: str
    """`photo`, `illustration`, or `scene` for a background onto which fish are pasted."""
    repository: str


def read_labels(path: Path) -> list[str]:
    return json.loads(path.read_text(encoding="utf-8"))


def read_samples(manifest_paths: list[Path], labels: list[str]) -> list[Sample]:
    """Reads CSV files with the columns file (relative to the CSV), speciesId, kind and repo."""
    samples = []
    for manifest_path in manifest_paths:
        with manifest_path.open(encoding="utf-8-sig", newline="") as manifest:
            for row in csv.DictReader(manifest):
                if row["speciesId"] and row["speciesId"] not in labels:
                    raise ValueError(f"{manifest_path}: unknown speciesId {row['speciesId']!r}")
                path = manifest_path.parent / row["file"]
                samples.append(Sample(path, row["speciesId"], row["kind"], row["repo"]))
    return samples


def read_model_input(path: Path) -> NDArray[np.uint8]:
    """Prepares an image as the app does: a portrait's central square, or the whole, stretched."""
    image = Image.open(path).convert("RGB")
    is_portrait = 1 < image.height / image.width <= MAXIMUM_CROPPED_ASPECT_RATIO
    margin = (image.height - image.width) / 2 if is_portrait else 0
    box = (0, margin, image.width, image.height - margin)
    return np.asarray(image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BILINEAR, box))


def read_validation_set(
    manifest_path: Path, labels: list[str]
) -> tuple[NDArray[np.uint8], NDArray[np.int64]]:
    """Returns the model's inputs and their label indices."""
    samples = read_samples([manifest_path], labels)
    indices = [labels.index(sample.label) for sample in samples]
    return np.stack([read_model_input(sample.path) for sample in samples]), np.array(indices)
