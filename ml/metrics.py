"""Accuracy and calibration on labelled photos."""

import numpy as np
from numpy.typing import NDArray

from config import CONFIDENCE_THRESHOLD

TEMPERATURE_CANDIDATES = np.arange(0.3, 3, 0.01)


def fit_temperature(logits: NDArray[np.float32], expected: NDArray[np.int64]) -> float:
    """Returns the temperature with the lowest negative log-likelihood of `expected`.

    Weights of 1 / sqrt(label count) keep the most photographed species from deciding alone.
    """
    weights = np.bincount(expected)[expected] ** -0.5

    def compute_loss(temperature: float) -> float:
        scaled = logits / temperature
        losses = np.logaddexp.reduce(scaled, axis=1) - scaled[np.arange(len(expected)), expected]
        return float(np.average(losses, weights=weights))

    return float(min(TEMPERATURE_CANDIDATES, key=compute_loss))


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
