"""Prints the accuracy of a .tflite model in total, per repository and per label."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from config import OTHER_LABEL
from dataset import read_labels, read_samples, read_validation_set
from metrics import format_metrics


def predict_probabilities(model_path: Path, images: NDArray[np.uint8]) -> NDArray[np.float32]:
    interpreter = tf.lite.Interpreter(str(model_path))
    interpreter.allocate_tensors()
    rows = []
    for image in images:
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], image[None])
        interpreter.invoke()
        rows.append(interpreter.get_tensor(interpreter.get_output_details()[0]["index"]))
    return np.concatenate(rows)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--model", type=Path, required=True)
    parser.add_argument("--labels", type=Path, required=True)
    parser.add_argument("--manifest", type=Path, required=True)
    arguments = parser.parse_args()

    labels = read_labels(arguments.labels)
    other_index = labels.index(OTHER_LABEL)
    images, expected = read_validation_set(arguments.manifest, labels)
    probabilities = predict_probabilities(arguments.model, images)
    samples = read_samples([arguments.manifest], labels)
    repositories = np.array([sample.repository for sample in samples])

    is_fish = expected != other_index
    masks = {"all fish": is_fish}
    masks |= {name: is_fish & (repositories == name) for name in np.unique(repositories[is_fish])}
    masks |= {labels[index]: expected == index for index in np.unique(expected)}
    for name, mask in masks.items():
        print(f"{name}: {format_metrics(probabilities[mask], expected[mask], other_index)}")


if __name__ == "__main__":
    main()
