"""Reads image manifests and label lists."""

import csv
import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from config import INPUT_SIZE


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


def read_validation_set(
    manifest_path: Path, labels: list[str]
) -> tuple[NDArray[np.uint8], NDArray[np.int64]]:
    """Returns the images, stretched to the model's input size, and their label indices."""
    samples = read_samples([manifest_path], labels)
    size = (INPUT_SIZE, INPUT_SIZE)
    images = [
        Image.open(sample.path).convert("RGB").resize(size, Image.Resampling.BILINEAR)
        for sample in samples
    ]
    indices = [labels.index(sample.label) for sample in samples]
    return np.stack([np.asarray(image) for image in images]), np.array(indices)
