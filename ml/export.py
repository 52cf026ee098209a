"""Calibrates a checkpoint and converts it to a .tflite file with float16 weights."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
import torch
from torch import Tensor, nn

from config import HEAD_INDICES, INPUT_SIZE, OTHER_LABEL
from dataset import read_labels, read_validation_set
from evaluate import predict_probabilities
from metrics import fit_temperature
from network import RESIDUAL_INDICES, Classifier, Layer, is_depthwise, is_projection

MAXIMUM_PROBABILITY_ERROR = 0.05


def fold_normalisation(layer: Layer) -> tuple[Tensor, Tensor]:
    """Returns the weight and bias of one convolution that equals `layer` before its activation."""
    norm = layer.norm
    if isinstance(norm, nn.Identity):
        return layer.weight, layer.bias
    return nn.utils.fuse_conv_bn_weights(
        layer.weight, None, norm.running_mean, norm.running_var, norm.eps, norm.weight, norm.bias
    )


def apply_layer(layer: Layer, index: int, features: tf.Tensor) -> tf.Tensor:
    """Computes `layer` with TensorFlow operators."""
    weight, bias = fold_normalisation(layer)
    padding = "SAME"
    if layer.stride > 1:
        # With stride 2, SAME pads only the bottom and right, whereas PyTorch pads all sides.
        features = tf.pad(features, [[0, 0], [1, 1], [1, 1], [0, 0]])
        padding = "VALID"
    strides = [1, layer.stride, layer.stride, 1]
    if is_depthwise(index):
        kernel = weight.permute(2, 3, 0, 1).numpy()
        features = tf.nn.depthwise_conv2d(features, kernel, strides, padding)
    else:
        features = tf.nn.conv2d(features, weight.permute(2, 3, 1, 0).numpy(), strides, padding)
    features = tf.nn.bias_add(features, bias.numpy())
    return features if is_projection(index) else tf.nn.relu6(features)


def convert_classifier(classifier: Classifier, temperature: float) -> bytes:
    def classify_image(image: tf.Tensor) -> tf.Tensor:
        features = tf.cast(image, tf.float32) / 127.5 - 1
        outputs: list[tf.Tensor] = []
        for index, layer in enumerate(classifier.backbone.layers):
            features = apply_layer(layer, index, features)
            if index in RESIDUAL_INDICES:
                features += outputs[index - 3]
            outputs.append(features)
        pooled = tf.concat([tf.reduce_mean(outputs[index], (1, 2)) for index in HEAD_INDICES], 1)
        weight, bias = classifier.head.weight / temperature, classifier.head.bias / temperature
        return tf.nn.softmax(tf.matmul(pooled, weight.T.numpy()) + bias.numpy())

    signature = tf.TensorSpec([1, INPUT_SIZE, INPUT_SIZE, 3], tf.uint8, "image")
    function = tf.function(classify_image, autograph=False).get_concrete_function(signature)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([function], tf.Module())
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return converter.convert()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--backbone", type=Path, required=True, help="from extract_weights.py")
    parser.add_argument("--labels", type=Path, required=True)
    parser.add_argument("--manifest", type=Path, required=True, help="photos left out of training")
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    labels = read_labels(arguments.labels)
    classifier = Classifier(arguments.backbone, len(labels)).eval().requires_grad_(False)
    classifier.load_state_dict(torch.load(arguments.checkpoint)["average"])
    images, expected = read_validation_set(arguments.manifest, labels)
    batches = torch.from_numpy(images).permute(0, 3, 1, 2).split(16)
    logits = torch.cat([classifier(batch / 127.5 - 1)[0] for batch in batches])
    temperature = fit_temperature(logits.numpy(), expected, labels.index(OTHER_LABEL))
    arguments.output.write_bytes(convert_classifier(classifier, temperature))

    reference = (logits / temperature).softmax(1).numpy()
    error = np.abs(predict_probabilities(arguments.output, images) - reference).max()
    if error > MAXIMUM_PROBABILITY_ERROR:
        raise RuntimeError(f"{arguments.output} differs from the checkpoint by {error:.3f}")
    print(f"temperature={temperature:.2f} maximum_probability_error={error:.4f}")


if __name__ == "__main__":
    main()
