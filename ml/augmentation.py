"""Random views of training images."""

import math
import random

import numpy as np
import torch
from PIL import Image, ImageDraw, ImageFilter
from torch import Tensor, nn

WHITE_LEVEL = 235


def cut_out_fish(image: Image.Image) -> Image.Image | None:
    """Returns the RGBA foreground of `image`, or None unless its border is white."""
    is_foreground = np.asarray(image.getchannel("B")) < WHITE_LEVEL
    border = np.concatenate([is_foreground[[0, -1]].ravel(), is_foreground[:, [0, -1]].ravel()])
    if border.mean() > 0.1 or not is_foreground.any():
        return None
    # Pixels with foreground on all four sides are foreground, so a white belly stays opaque.
    mask = np.ones_like(is_foreground)
    for axis in (0, 1):
        mask &= np.logical_or.accumulate(is_foreground, axis)
        mask &= np.flip(np.logical_or.accumulate(np.flip(is_foreground, axis), axis), axis)
    cutout = image.copy()
    cutout.putalpha(Image.fromarray(mask).convert("L"))
    return cutout.crop(cutout.getbbox())


def cut_out_ellipse(image: Image.Image) -> Image.Image:
    """Returns `image` as RGBA with a soft elliptical mask, which holds a fish in side view."""
    mask = Image.new("L", (32, 32))
    ImageDraw.Draw(mask).ellipse((0, 3, 31, 28), fill=255)
    cutout = image.copy()
    cutout.putalpha(mask.filter(ImageFilter.BoxBlur(1)).resize(image.size))
    return cutout


def paste_fish(cutout: Image.Image, scene: Image.Image) -> Image.Image:
    angle = random.gauss(0, 15) if random.random() < 0.8 else random.uniform(-90, 90)
    scale = random.uniform(0.55, 1) * scene.width / max(cutout.size)
    size = (math.ceil(cutout.width * scale), math.ceil(cutout.height * scale))
    fish = cutout.resize(size, Image.Resampling.BILINEAR)
    fish = fish.rotate(angle, Image.Resampling.BILINEAR, expand=True)
    left = (scene.width - fish.width) * random.uniform(0.2, 0.8)
    top = (scene.height - fish.height) * random.uniform(0.3, 0.8)
    composite = scene.copy()
    composite.paste(fish, (round(left), round(top)), fish)
    return composite


def crop_view(image: Image.Image, size: int) -> Tensor:
    """Returns a random crop stretched to uint8 [3, size, size], as the app stretches photos."""
    minimum_fraction = 0.45 if random.random() < 0.3 else 0.8
    width = image.width * random.uniform(minimum_fraction, 1)
    height = image.height * random.uniform(minimum_fraction, 1)
    left = random.uniform(0, image.width - width)
    top = random.uniform(0, image.height - height)
    resampling = random.choice([Image.Resampling.BILINEAR, Image.Resampling.BICUBIC])
    view = image.resize((size, size), resampling, (left, top, left + width, top + height))
    if random.random() < 0.5:
        view = view.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    if random.random() < 0.15:
        view = view.rotate(random.choice([90, 90, 180, 270, 270]))
    if random.random() < 0.1:
        view = view.filter(ImageFilter.GaussianBlur(random.uniform(0.3, 1.2)))
    return torch.from_numpy(np.array(view)).permute(2, 0, 1)


def warp_view(view: Tensor, aspect_ratio: float) -> Tensor:
    """Rotates and zooms out. A wide source is flattened, as a fish is in a 4:3 photo."""
    angle = random.gauss(0, 0.25)
    zoom = random.uniform(1, 1.4) if random.random() < 0.4 else 1
    flattening = max(1, aspect_ratio / random.uniform(0.75, 2))
    cosine, sine = math.cos(angle) * zoom, math.sin(angle) * zoom
    matrix = torch.tensor([[[cosine, -sine, 0], [sine * flattening, cosine * flattening, 0]]])
    grid = nn.functional.affine_grid(matrix, [1, *view.shape], align_corners=False)
    return nn.functional.grid_sample(view[None], grid, "bilinear", "reflection", False)[0]


def jitter_colours(view: Tensor) -> Tensor:
    view = torch.lerp(view.mean(0, keepdim=True), view, random.uniform(0.6, 1.35))
    view = torch.lerp(view.mean(), view, random.uniform(0.7, 1.25))
    gains = random.uniform(0.7, 1.25) * (1 + 0.05 * torch.randn(3, 1, 1))
    return (view * gains).clamp(0, 1)


def erase_rectangle(view: Tensor) -> None:
    size = view.shape[-1]
    width, height = (random.randint(size // 10, size // 3) for _ in range(2))
    left, top = random.randint(0, size - width), random.randint(0, size - height)
    view[:, top : top + height, left : left + width] = torch.rand(3, 1, 1)


def augment_image(image: Image.Image, size: int) -> Tensor:
    """Returns a random view as float32 [3, size, size] in [-1, 1]."""
    view = crop_view(image, size) / 255
    if random.random() < 0.6:
        view = warp_view(view, image.width / image.height)
    if random.random() < 0.8:
        view = jitter_colours(view)
    if random.random() < 0.25:
        erase_rectangle(view)
    return view * 2 - 1
