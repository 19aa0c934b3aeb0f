"""Image helpers. Images are float32 arrays in the range 0 to 1; RGBA is premultiplied."""

import cv2
import numpy as np

LUMA = np.float32([0.3, 0.59, 0.11])


def create_noise(rng, shape, cell_size, aspect=1.0):
    """Smooth noise of about unit variance. Cells are `aspect` times as wide as they are high."""
    height, width = shape[:2]
    grid_shape = (int(height / cell_size) + 2, int(width / cell_size / aspect) + 2)
    grid = rng.standard_normal(grid_shape, dtype=np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def blur_image(image, sigma):
    return cv2.GaussianBlur(image, (0, 0), float(sigma))


def multiply_channels(image, factor):
    """Multiplies every channel of `image` by the single-channel image `factor`."""
    return image * cv2.merge([factor] * image.shape[2])


def composite_over(top, bottom):
    """Lays the RGBA image `top` over `bottom`, which is RGB or RGBA."""
    color = top if bottom.shape[2] == 4 else cv2.cvtColor(top, cv2.COLOR_RGBA2RGB)
    return color + multiply_channels(bottom, 1 - top[..., 3])


def colorize(intensity, color):
    return cv2.merge([intensity * float(component) for component in color])


def transform_colors(image, saturation, channel_gains):
    """Scales the saturation, then each of R, G and B. Alpha is unchanged."""
    matrix = np.eye(image.shape[2], dtype=np.float32)
    matrix[:3, :3] = np.diag(channel_gains) @ (saturation * np.eye(3) + (1 - saturation) * LUMA)
    return cv2.transform(image, matrix)


def choose_color(rng, palette, jitter=0.06):
    color = np.float32(palette[rng.integers(len(palette))])
    return color * np.exp(rng.normal(0, jitter, 3)) * rng.uniform(0.75, 1.15)


def convert_to_bytes(image):
    return cv2.convertScaleAbs(np.maximum(image, 0), alpha=255)


def read_rgb(path):
    image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError(f"Cannot decode the image {path}.")
    return image
