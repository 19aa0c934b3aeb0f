"""Reads a pretrained, uint8-quantized MobileNet, and adds its layers to a Graph."""

from dataclasses import dataclass
from itertools import takewhile

import numpy as np
from ai_edge_litert import schema_py_generated as schema

from tflite_graph import Operator

CONVOLUTIONS = (Operator.CONV_2D, Operator.DEPTHWISE_CONV_2D)


@dataclass
class Addition:
    # Tensor indices in the pretrained file.
    inputs: list
    output: int


@dataclass
class Convolution:
    inputs: list
    output: int
    is_depthwise: bool
    stride: int
    has_relu6: bool
    # The real weights are (weights - zero_point) * scale.
    weights: np.ndarray
    zero_point: int
    scale: float
    bias: np.ndarray


@dataclass
class Backbone:
    # All layers before global pooling.
    layers: list
    # The original classification layer, if the file has one.
    class_layer: Convolution | None = None

    def add_feature_maps(self, graph):
        """Adds the layers to `graph`. Returns the last ReLU6 output at each stride."""
        tensors = self.add_layers(graph)
        input_width = graph.get_shape(graph.input)[2]
        outputs = [
            tensors[layer.output]
            for layer in self.layers
            if isinstance(layer, Convolution) and layer.has_relu6
        ]
        return {input_width // graph.get_shape(output)[2]: output for output in outputs}

    def add_layers(self, graph):
        """Returns the tensors of `graph` by their index in the pretrained file."""
        tensors = {self.layers[0].inputs[0]: graph.input}
        for layer in self.layers:
            inputs = [tensors[index] for index in layer.inputs]
            if isinstance(layer, Addition):
                tensors[layer.output] = graph.add_operator(Operator.ADD, inputs)
            else:
                tensors[layer.output] = add_convolution(graph, layer, inputs[0])
        return tensors


def add_convolution(graph, layer, source):
    weights = graph.add_quantized_constant(layer.weights, layer.scale, layer.zero_point)
    if layer.is_depthwise:
        code, options = (
            Operator.DEPTHWISE_CONV_2D,
            schema.DepthwiseConv2DOptionsT(depthMultiplier=1),
        )
    else:
        code, options = Operator.CONV_2D, schema.Conv2DOptionsT()
    options.strideW = options.strideH = layer.stride
    if layer.has_relu6:
        options.fusedActivationFunction = schema.ActivationFunctionType.RELU6
    _, height, width, _ = graph.get_shape(source)
    shape = [1, height // layer.stride, width // layer.stride, len(layer.bias)]
    return graph.add_operator(
        code, [source, weights, graph.add_constant(layer.bias)], shape, options
    )


def read_backbone(path):
    model = schema.ModelT.InitFromPackedBuf(path.read_bytes(), 0)
    layers = [_read_layer(model, operator) for operator in model.subgraphs[0].operators]
    feature_layers = list(takewhile(lambda layer: layer is not None, layers))
    class_layer = next((layer for layer in layers[len(feature_layers) :] if layer), None)
    return Backbone(feature_layers, class_layer)


def _read_layer(model, operator):
    """Returns None for an operator that is neither a convolution nor an addition."""
    operator_code = model.operatorCodes[operator.opcodeIndex]
    code = max(operator_code.builtinCode, operator_code.deprecatedBuiltinCode)
    if code == Operator.ADD:
        return Addition(list(operator.inputs), operator.outputs[0])
    if code not in CONVOLUTIONS:
        return None
    tensors = model.subgraphs[0].tensors
    _, weights, bias = (tensors[index] for index in operator.inputs)
    return Convolution(
        inputs=[operator.inputs[0]],
        output=operator.outputs[0],
        is_depthwise=code == Operator.DEPTHWISE_CONV_2D,
        stride=operator.builtinOptions.strideW,
        # These files express ReLU6 only through an output quantization range of 0 to 6.
        has_relu6=tensors[operator.outputs[0]].quantization.zeroPoint[0] == 0,
        # Subtracting 128 converts uint8 to int8.
        weights=np.int16(model.buffers[weights.buffer].data).reshape(weights.shape) - 128,
        zero_point=int(weights.quantization.zeroPoint[0]) - 128,
        scale=float(weights.quantization.scale[0]),
        bias=model.buffers[bias.buffer].data.view(np.int32) * bias.quantization.scale[0],
    )
