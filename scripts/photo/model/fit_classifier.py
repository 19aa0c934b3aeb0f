"""Fits the classifier's heads by linear discriminant analysis of renders and real photos."""

from typing import NamedTuple

import numpy as np
from scipy import linalg, optimize, special

from networks import LinearHead
from photo_sets import find_species_index

# Added to the covariance's diagonal, as a multiple of its mean variance.
SHRINKAGE = 1.0

# The weight of the differences between real photos and renders, which the head learns to ignore.
DOMAIN_GAP_WEIGHT = 0.3

# Weights in a species' mean. The open photos count little, as they show few, dead individuals.
ALL_RENDERS_WEIGHT = 20
EXTRA_PHOTO_WEIGHT = 1
OPEN_PHOTO_WEIGHT = 0.1


class PhotoSamples(NamedTuple):
    features: np.ndarray
    labels: np.ndarray
    weights: np.ndarray

    def select_rows(self, is_selected):
        return PhotoSamples(*(values[is_selected] for values in self))


def fit_classifier(scientific_names, render_features, photo_features):
    """Returns a head from features to calibrated logits, and a head from logits to an embedding.

    `render_features` lists each render's feature vectors, by species in equal numbers.
    `photo_features` lists (photo, feature vectors).
    """
    species_count = len(scientific_names)
    photos, photo_vectors = zip(
        *(row for row in photo_features if find_species_index(row[0], scientific_names) is not None)
    )
    labels = np.array([find_species_index(photo, scientific_names) for photo in photos])
    sources = np.array([photo.source for photo in photos])
    weights = np.where(np.char.startswith(sources, "extra"), EXTRA_PHOTO_WEIGHT, OPEN_PHOTO_WEIGHT)

    # Each kind of feature vector gets its own discriminant, and their scores are summed.
    heads = []
    render_scores = 0
    held_out_scores = np.zeros((len(photos), species_count))
    for render_rows, photo_rows in zip(zip(*render_features), zip(*photo_vectors)):
        renders = np.array(render_rows)
        samples = PhotoSamples(np.array(photo_rows), labels, weights)
        statistics = compute_class_statistics(renders, species_count)
        for source in set(sources):
            is_held_out = sources == source
            head = fit_discriminant(*statistics, samples.select_rows(~is_held_out))
            held_out_scores[is_held_out] += apply_head(head, samples.features[is_held_out])
        heads.append(fit_discriminant(*statistics, samples))
        render_scores += apply_head(heads[-1], renders)

    print_accuracy(held_out_scores, labels)
    scale = fit_logit_scale(held_out_scores, labels)
    logit_head = LinearHead(
        scale * np.hstack([head.weights for head in heads]),
        scale * sum(head.bias for head in heads),
    )
    return logit_head, fit_whitening(scale * render_scores)


def apply_head(head, features):
    return features @ head.weights.T + head.bias


def compute_class_statistics(renders, species_count):
    """Returns the mean of each species and the pooled within-species covariance."""
    by_species = renders.reshape(species_count, -1, renders.shape[1])
    means = by_species.mean(axis=1)
    deviations = (by_species - means[:, None]).reshape(renders.shape)
    covariance = deviations.T @ deviations / len(deviations)
    covariance[np.diag_indices_from(covariance)] += SHRINKAGE * covariance.diagonal().mean()
    return means, covariance


def fit_discriminant(render_means, render_covariance, photos):
    gaps = photos.features - render_means[photos.labels]
    covariance = render_covariance + DOMAIN_GAP_WEIGHT / len(gaps) * (gaps.T @ gaps)
    membership = (np.arange(len(render_means))[:, None] == photos.labels) * photos.weights
    total_weights = ALL_RENDERS_WEIGHT + membership.sum(axis=1, keepdims=True)
    means = np.float32(render_means + membership @ gaps / total_weights)
    center = means.mean(axis=0)
    directions = linalg.cho_solve(linalg.cho_factor(covariance), (means - center).T).T
    # Real photos lie nearer to the center than renders do. Scoring by angle rather than by
    # distance keeps them from all going to the plainest species.
    directions /= np.sqrt((directions * (means - center)).sum(axis=1, keepdims=True))
    return LinearHead(directions, -directions @ center)


def fit_logit_scale(scores, labels):
    """Returns the inverse temperature under which `labels` are most likely."""

    def compute_loss(scale):
        return -special.log_softmax(scale * scores, axis=1)[np.arange(len(labels)), labels].mean()

    return optimize.minimize_scalar(compute_loss, bounds=(0.01, 10)).x


def fit_whitening(logits):
    """Decorrelates the logits, so that similarity is not dominated by overall body shape."""
    variances, axes = np.linalg.eigh(np.cov(logits.T))
    weights = (axes / np.sqrt(variances + 0.1 * variances.mean())).T
    return LinearHead(weights, -weights @ logits.mean(axis=0))


def print_accuracy(scores, labels):
    ranks = (scores > scores[np.arange(len(labels)), labels, None]).sum(axis=1)
    print(
        f"{len(labels)} photos, each with its source left out: "
        f"top-1 {np.mean(ranks < 1):.2f}, top-3 {np.mean(ranks < 3):.2f}"
    )
