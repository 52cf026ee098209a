"""Writes the MobileNetV2 convolutions of a .tflite file to a float32 .npz file."""

import argparse
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from tensorflow.lite.python import schema_py_generated as schema

from config import CONVOLUTION_COUNT

DTYPES = {
    schema.TensorType.FLOAT32: "float32",
    schema.TensorType.FLOAT16: "float16",
    schema.TensorType.INT32: "int32",
    schema.TensorType.UINT8: "uint8",
}


def read_constant(model: schema.ModelT, tensor_index: int) -> NDArray[np.float32]:
    graph = model.subgraphs[0]
    for operator in graph.operators:
        if tensor_index in operator.outputs:
            # A float16 constant reaches its convolution through a DEQUANTIZE operator.
            return read_constant(model, operator.inputs[0])
    tensor = graph.tensors[tensor_index]
    values = np.frombuffer(model.buffers[tensor.buffer].data, DTYPES[tensor.type])
    if np.issubdtype(values.dtype, np.integer):
        values = (values - tensor.quantization.zeroPoint) * tensor.quantization.scale
    return values.astype(np.float32).reshape(tensor.shape)


def read_convolutions(model: schema.ModelT) -> dict[str, NDArray[np.float32]]:
    """Returns `weight_<index>` in OIHW layout and `bias_<index>` of each backbone convolution."""
    operators = model.subgraphs[0].operators
    reshape_inputs = {
        operator.inputs[0]
        for operator in operators
        if model.operatorCodes[operator.opcodeIndex].deprecatedBuiltinCode
        == schema.BuiltinOperator.RESHAPE
    }
    # A convolution that feeds a RESHAPE operator belongs to a detection head.
    convolutions = [
        operator
        for operator in operators
        if isinstance(
            operator.builtinOptions, schema.Conv2DOptionsT | schema.DepthwiseConv2DOptionsT
        )
        and operator.outputs[0] not in reshape_inputs
    ]
    arrays = {}
    for index, operator in enumerate(convolutions[:CONVOLUTION_COUNT]):
        is_depthwise = isinstance(operator.builtinOptions, schema.DepthwiseConv2DOptionsT)
        axes = (3, 0, 1, 2) if is_depthwise else (0, 3, 1, 2)
        arrays[f"weight_{index}"] = read_constant(model, operator.inputs[1]).transpose(axes)
        arrays[f"bias_{index}"] = read_constant(model, operator.inputs[2])
    return arrays


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("output", type=Path)
    parser.add_argument("--offset", type=int, default=0, help="byte offset of the .tflite data")
    arguments = parser.parse_args()
    model = schema.ModelT.InitFromPackedBuf(arguments.model.read_bytes()[arguments.offset :], 0)
    np.savez(arguments.output, allow_pickle=False, **read_convolutions(model))


if __name__ == "__main__":
    main()
