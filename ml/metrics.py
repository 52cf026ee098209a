"""Accuracy and calibration on labelled photos."""

import numpy as np
from numpy.typing import NDArray

from config import CONFIDENCE_THRESHOLD, MINIMUM_SHOWN_PRECISION

TEMPERATURE_CANDIDATES = np.arange(0.3, 3, 0.01)


def fit_temperature(
    logits: NDArray[np.float32], expected: NDArray[np.int64], other_index: int
) -> float:
    """Returns the most likely temperature among those that reach MINIMUM_SHOWN_PRECISION.

    Weights of 1 / sqrt(label count) keep the most photographed species from deciding alone.
    """
    weights = np.bincount(expected)[expected] ** -0.5
    predicted = logits.argmax(axis=1)

    def compute_log_probabilities(temperature: float) -> NDArray[np.float32]:
        scaled = logits / temperature
        return scaled - np.logaddexp.reduce(scaled, axis=1, keepdims=True)

    def is_precise(temperature: float) -> bool:
        confidences = np.exp(compute_log_probabilities(temperature).max(axis=1))
        shown_weights = weights * (confidences >= CONFIDENCE_THRESHOLD) * (predicted != other_index)
        correct_weight = shown_weights[predicted == expected].sum()
        return bool(correct_weight >= MINIMUM_SHOWN_PRECISION * shown_weights.sum())

    def compute_loss(temperature: float) -> float:
        losses = -compute_log_probabilities(temperature)[np.arange(len(expected)), expected]
        return float(np.average(losses, weights=weights))

    return float(min(filter(is_precise, TEMPERATURE_CANDIDATES), key=compute_loss))


def format_metrics(
    probabilities: NDArray[np.float32], expected: NDArray[np.int64], other_index: int
) -> str:
    """Returns counts of photos. A photo is shown if a species leads at the threshold or above."""
    ranking = np.argsort(-probabilities, axis=1)
    is_correct = ranking[:, 0] == expected
    is_in_top_three = (ranking[:, :3] == expected[:, None]).any(axis=1)
    is_shown = (probabilities.max(axis=1) >= CONFIDENCE_THRESHOLD) & (ranking[:, 0] != other_index)
    return (
        f"photos={len(expected)} top1={is_correct.sum()} top3={is_in_top_three.sum()} "
        f"shown={is_shown.sum()} shown_correct={(is_shown & is_correct).sum()}"
    )
