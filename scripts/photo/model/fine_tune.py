"""Fine-tunes the upper layers of a backbone to tell the rendered species apart."""

from dataclasses import replace

import cv2
import numpy as np
import torch
import torch.nn.functional as functional

from backbone import Addition, Backbone
from cropping import CROP_SIZE, GRAY
from tflite_graph import Graph, load_model

# MobileNetV2 up to its first block at stride 16. These layers are the slowest to train.
FROZEN_LAYER_COUNT = 24
EPOCH_COUNT = 2
BATCH_SIZE = 22

# The rate for weights is in quantization steps.
LEARNING_RATES = {"weights": 0.04, "bias": 5e-4, "head": 2e-3}


class TunableConvolution(torch.nn.Module):
    def __init__(self, layer):
        super().__init__()
        self.layer = layer
        self.weights = torch.nn.Parameter(torch.tensor(layer.weights, dtype=torch.float32))
        self.bias = torch.nn.Parameter(torch.tensor(layer.bias, dtype=torch.float32))

    def round_weights(self):
        return self.weights.detach().round().clamp(-128, 127)

    def forward(self, source):
        layer = self.layer
        # Straight-through estimator: the forward pass uses the int8 weights that will be shipped.
        rounded = self.round_weights() + (self.weights - self.weights.detach())
        axes = (3, 0, 1, 2) if layer.is_depthwise else (0, 3, 1, 2)
        kernel = ((rounded - layer.zero_point) * layer.scale).permute(axes)
        padding = kernel.shape[2] // 2
        if layer.stride == 2:
            # TensorFlow pads a strided convolution on the right and bottom only.
            source, padding = functional.pad(source, (0, 1, 0, 1)), 0
        groups = len(kernel) if layer.is_depthwise else 1
        output = functional.conv2d(source, kernel, self.bias, layer.stride, padding, groups=groups)
        return functional.relu6(output) if layer.has_relu6 else output


class TunableNetwork(torch.nn.Module):
    def __init__(self, backbone, class_count):
        super().__init__()
        self.frozen_layers = backbone.layers[:FROZEN_LAYER_COUNT]
        self.layers = backbone.layers[FROZEN_LAYER_COUNT:]
        graph = Graph(*CROP_SIZE)
        frozen_output = Backbone(self.frozen_layers).add_layers(graph)[self.layers[0].inputs[0]]
        self.run_frozen_layers = load_model(graph.serialize([frozen_output]))
        self.convolutions = torch.nn.ModuleList(
            None if isinstance(layer, Addition) else TunableConvolution(layer)
            for layer in self.layers
        )
        self.head = torch.nn.Parameter(torch.zeros(len(self.layers[-1].bias), class_count))

    def forward(self, images):
        frozen_output = torch.tensor(np.array([self.run_frozen_layers(i)[0] for i in images]))
        tensors = {self.layers[0].inputs[0]: frozen_output.permute(0, 3, 1, 2)}
        for layer, convolution in zip(self.layers, self.convolutions):
            inputs = [tensors[index] for index in layer.inputs]
            tensors[layer.output] = convolution(*inputs) if convolution else torch.add(*inputs)
        pooled = tensors[self.layers[-1].output].mean((2, 3))
        features = functional.batch_norm(torch.sqrt(pooled + 0.01), None, None, training=True)
        return functional.dropout(features, 0.3) @ self.head

    def export_backbone(self):
        tuned_layers = [
            replace(layer, weights=tuned.round_weights().numpy(), bias=tuned.bias.detach().numpy())
            if tuned
            else layer
            for layer, tuned in zip(self.layers, self.convolutions)
        ]
        return Backbone(self.frozen_layers + tuned_layers)


def augment_image(rng, image):
    center = (CROP_SIZE[0] / 2, CROP_SIZE[1] / 2)
    transform = cv2.getRotationMatrix2D(center, rng.normal(0, 4), rng.uniform(0.9, 1.25))
    transform[:, 2] += rng.normal(0, (10, 5))
    image = cv2.warpAffine(image, transform, CROP_SIZE, flags=cv2.INTER_CUBIC, borderValue=GRAY)
    image = cv2.addWeighted(image, rng.uniform(0.85, 1.3), image, 0, rng.uniform(-35, 15))
    return image[:, :: rng.choice([1, -1])]


def fine_tune(rng, backbone, renders):
    """`renders` holds an equal number of classifier inputs for each species."""
    torch.manual_seed(0)
    # Denormal gradients would slow the CPU several times over.
    torch.set_flush_denormal(True)
    network = TunableNetwork(backbone, len(renders))
    optimizer = torch.optim.Adam(
        (
            {"params": [value for name, value in network.named_parameters() if name.endswith(kind)]}
            for kind in LEARNING_RATES
        ),
        fused=True,
    )
    sample_count = len(renders) * len(renders[0])
    order = np.concatenate([rng.permutation(sample_count) for _ in range(EPOCH_COUNT)])
    batches = np.array_split(order, len(order) // BATCH_SIZE)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, list(LEARNING_RATES.values()), len(batches), pct_start=0.08
    )
    losses = []
    for step, batch in enumerate(batches, 1):
        indices, labels = np.divmod(batch, len(renders))
        images = [augment_image(rng, renders[label][i]) for label, i in zip(labels, indices)]
        loss = functional.cross_entropy(network(images), torch.tensor(labels), label_smoothing=0.1)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
        losses.append(loss.item())
        if step % 40 == 0:
            print(f"Fine-tuning step {step}/{len(batches)}: loss {np.mean(losses[-40:]):.2f}")
    return network.export_backbone()
