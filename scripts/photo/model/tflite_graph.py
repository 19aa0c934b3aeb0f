"""Builds and runs TensorFlow Lite graphs with float32 activations and int8 weights."""

import flatbuffers
import numpy as np
from ai_edge_litert import schema_py_generated as schema
from ai_edge_litert.interpreter import Interpreter

Operator = schema.BuiltinOperator

TENSOR_TYPES = {
    np.dtype(np.float32): schema.TensorType.FLOAT32,
    np.dtype(np.int32): schema.TensorType.INT32,
    np.dtype(np.int8): schema.TensorType.INT8,
}


class Graph:
    """A graph with one NHWC image input in the range -1 to 1. Tensors are referred to by index."""

    def __init__(self, width, height):
        self.tensors = []
        self.operators = []
        self.operator_codes = []
        # By convention buffer 0 is empty and backs every tensor that is computed at run time.
        self.buffers = [schema.BufferT()]
        self.input = self.add_tensor([1, height, width, 3])

    def get_shape(self, tensor):
        return list(self.tensors[tensor].shape)

    def get_first_input(self, tensor):
        """Returns the first input of the operator that computes `tensor`."""
        return next(op.inputs[0] for op in self.operators if op.outputs == [tensor])

    def add_tensor(self, shape, tensor_type=schema.TensorType.FLOAT32, buffer=0):
        name = f"tensor_{len(self.tensors)}"
        self.tensors.append(schema.TensorT(shape=shape, type=tensor_type, buffer=buffer, name=name))
        return len(self.tensors) - 1

    def add_constant(self, values, dtype=np.float32):
        array = np.ascontiguousarray(values, dtype)
        self.buffers.append(schema.BufferT(data=array.ravel().view(np.uint8)))
        return self.add_tensor(list(array.shape), TENSOR_TYPES[array.dtype], len(self.buffers) - 1)

    def add_quantized_constant(self, int8_values, scale, zero_point):
        constant = self.add_constant(int8_values, np.int8)
        self.tensors[constant].quantization = schema.QuantizationParametersT(
            scale=[scale], zeroPoint=[zero_point]
        )
        return self.add_operator(Operator.DEQUANTIZE, [constant])

    def add_operator(self, code, inputs, shape=None, options=None):
        """Returns the output tensor. `shape` defaults to the shape of the first input."""
        if code not in self.operator_codes:
            self.operator_codes.append(code)
        output = self.add_tensor(shape or self.get_shape(inputs[0]))
        operator = schema.OperatorT(
            opcodeIndex=self.operator_codes.index(code), inputs=inputs, outputs=[output]
        )
        if options is not None:
            operator.builtinOptions = options
            options_name = type(options).__name__.removesuffix("T")
            operator.builtinOptionsType = getattr(schema.BuiltinOptions, options_name)
        self.operators.append(operator)
        return output

    def add_linear(self, tensor, weights, bias):
        """A 1 x 1 convolution. `weights` has the shape (output channels, input channels)."""
        scale = float(np.abs(weights).max()) / 127
        kernel = self.add_quantized_constant(np.round(weights / scale)[:, None, None, :], scale, 0)
        inputs = [tensor, kernel, self.add_constant(bias)]
        shape = self.get_shape(tensor)[:3] + [len(bias)]
        options = schema.Conv2DOptionsT(strideW=1, strideH=1)
        return self.add_operator(Operator.CONV_2D, inputs, shape, options)

    def add_concatenation(self, tensors):
        channel_count = sum(self.get_shape(tensor)[3] for tensor in tensors)
        shape = self.get_shape(tensors[0])[:3] + [channel_count]
        options = schema.ConcatenationOptionsT(axis=3)
        return self.add_operator(Operator.CONCATENATION, tensors, shape, options)

    def add_reshape(self, tensor, shape):
        inputs = [tensor, self.add_constant(shape, np.int32)]
        return self.add_operator(Operator.RESHAPE, inputs, shape)

    def add_resize(self, tensor, like):
        """Resizes `tensor` to the height and width of the tensor `like`."""
        size = self.get_shape(like)[1:3]
        if self.get_shape(tensor)[1:3] == size:
            return tensor
        return self.add_operator(
            Operator.RESIZE_BILINEAR,
            [tensor, self.add_constant(size, np.int32)],
            [1, *size, self.get_shape(tensor)[3]],
            schema.ResizeBilinearOptionsT(halfPixelCenters=True),
        )

    def add_spatial_mean(self, tensor):
        return self.add_operator(
            Operator.MEAN,
            [tensor, self.add_constant([1, 2], np.int32)],
            [1, 1, 1, self.get_shape(tensor)[3]],
            schema.ReducerOptionsT(keepDims=True),
        )

    def serialize(self, outputs):
        subgraph = schema.SubGraphT(
            tensors=self.tensors, inputs=[self.input], outputs=outputs, operators=self.operators
        )
        # Version 2 of DEQUANTIZE is the first that reads int8.
        codes = [
            schema.OperatorCodeT(
                deprecatedBuiltinCode=code,
                builtinCode=code,
                version=2 if code == Operator.DEQUANTIZE else 1,
            )
            for code in self.operator_codes
        ]
        model = schema.ModelT(
            version=3, operatorCodes=codes, subgraphs=[subgraph], buffers=self.buffers
        )
        builder = flatbuffers.Builder()
        builder.Finish(model.Pack(builder), file_identifier=b"TFL3")
        return bytes(builder.Output())


def load_model(model_bytes):
    """Returns a function from a uint8 RGB image of the input size to the model's outputs."""
    interpreter = Interpreter(model_content=model_bytes, num_threads=1)
    interpreter.allocate_tensors()
    input_index = interpreter.get_input_details()[0]["index"]
    output_indices = [details["index"] for details in interpreter.get_output_details()]

    def run_model(image):
        interpreter.set_tensor(input_index, image[None].astype(np.float32) / 128 - 1)
        interpreter.invoke()
        return [interpreter.get_tensor(index).squeeze() for index in output_indices]

    return run_model
