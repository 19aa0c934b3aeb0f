"""The graphs of the locator and the classifier, without their final heads."""

from typing import NamedTuple

import numpy as np
from ai_edge_litert import schema_py_generated as schema

from backbone import add_convolution
from cropping import CROP_SIZE, LOCATOR_SIZE
from tflite_graph import Graph, Operator

# Indices of the ImageNet classes that are fish, from tench to puffer. Index 0 is "background".
IMAGENET_FISH_CLASSES = [*range(1, 8), *range(390, 399)]

POOLED_STRIDES = (16, 32)


class LinearHead(NamedTuple):
    weights: np.ndarray
    bias: np.ndarray


def add_cell_features(graph, feature_maps):
    """Local texture and wider context for each cell of 16 x 16 pixels."""
    context = graph.add_resize(feature_maps[32], like=feature_maps[16])
    return graph.add_concatenation([feature_maps[16], context])


def build_locator_base(imagenet_backbone):
    graph = Graph(LOCATOR_SIZE, LOCATOR_SIZE)
    return graph, imagenet_backbone.add_feature_maps(graph)


def build_locator(imagenet_backbone, cell_head):
    """Returns the graph, its map of fish probabilities, and the features for "is there a fish"."""
    graph, feature_maps = build_locator_base(imagenet_backbone)
    cell_logits = graph.add_linear(add_cell_features(graph, feature_maps), *cell_head)
    max_cell_logit = graph.add_operator(
        Operator.REDUCE_MAX,
        [cell_logits, graph.add_constant([1, 2], np.int32)],
        [1, 1, 1, 1],
        schema.ReducerOptionsT(keepDims=True),
    )
    pooled = graph.add_spatial_mean(feature_maps[32])
    class_logits = add_convolution(graph, imagenet_backbone.class_layer, pooled)
    class_probabilities = graph.add_operator(
        Operator.SOFTMAX, [class_logits], options=schema.SoftmaxOptionsT(beta=1)
    )
    is_fish_class = np.zeros((1, graph.get_shape(class_logits)[3]))
    is_fish_class[0, IMAGENET_FISH_CLASSES] = 1
    fish_probability = graph.add_linear(class_probabilities, is_fish_class, [1e-6])
    presence_features = graph.add_concatenation(
        [max_cell_logit, graph.add_operator(Operator.LOG, [fish_probability])]
    )
    return graph, graph.add_operator(Operator.LOGISTIC, [cell_logits]), presence_features


def build_classifier(backbones, cell_head):
    """Returns the graph and two feature vectors for each backbone. `cell_head` reads the first."""
    graph = Graph(*CROP_SIZE)
    feature_maps = [backbone.add_feature_maps(graph) for backbone in backbones]
    cell_logits = graph.add_linear(add_cell_features(graph, feature_maps[0]), *cell_head)
    fish_map = graph.add_operator(Operator.LOGISTIC, [cell_logits])
    feature_vectors = []
    for maps in feature_maps:
        means = [_add_mean_pooling(graph, maps[stride], fish_map) for stride in POOLED_STRIDES]
        feature_vectors.append(graph.add_concatenation(means))
        bottleneck = graph.get_first_input(maps[16])
        feature_vectors.append(_add_bilinear_pooling(graph, bottleneck, fish_map))
    return graph, feature_vectors


def _add_mean_pooling(graph, feature_map, fish_map):
    """Averages over the fish alone, so that hands and background do not decide the species."""
    masked = graph.add_operator(
        Operator.MUL, [feature_map, graph.add_resize(fish_map, feature_map)]
    )
    root = graph.add_operator(Operator.SQRT, [graph.add_spatial_mean(masked)])
    return graph.add_operator(Operator.L2_NORMALIZATION, [root], options=schema.L2NormOptionsT())


def _add_bilinear_pooling(graph, feature_map, fish_map):
    """Sums the product of each pair of channels over the fish, which describes its skin pattern."""
    _, height, width, channel_count = graph.get_shape(feature_map)
    masked = graph.add_operator(Operator.MUL, [feature_map, fish_map])
    matrices = [
        graph.add_reshape(t, [1, height * width, channel_count]) for t in (masked, feature_map)
    ]
    gram_matrix = graph.add_operator(
        Operator.BATCH_MATMUL,
        matrices,
        [1, channel_count, channel_count],
        schema.BatchMatMulOptionsT(adjX=True),
    )
    upper_triangle = np.flatnonzero(np.triu(np.ones((channel_count, channel_count))))
    products = graph.add_operator(
        Operator.GATHER,
        [
            graph.add_reshape(gram_matrix, [1, 1, 1, channel_count**2]),
            graph.add_constant(upper_triangle, np.int32),
        ],
        [1, 1, 1, len(upper_triangle)],
        schema.GatherOptionsT(axis=3),
    )
    magnitudes = graph.add_operator(Operator.ABS, [products])
    magnitudes = graph.add_operator(Operator.ADD, [magnitudes, graph.add_constant([1e-6])])
    inverse_roots = graph.add_operator(Operator.RSQRT, [magnitudes])
    roots = graph.add_operator(Operator.MUL, [products, inverse_roots])
    return graph.add_operator(Operator.L2_NORMALIZATION, [roots], options=schema.L2NormOptionsT())
