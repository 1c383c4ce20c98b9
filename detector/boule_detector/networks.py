"""The two networks. Both take RGB values from 0 to 255 in NCHW order."""

import torch
from torch import Tensor, nn
from torch.nn import functional

LOCATOR_STRIDE = 4
LOCATOR_REFERENCE_RADIUS_PX = 12.0
CROP_SIZE = 64
CROP_EXTENT = 1.6
"""Half the side of the refiner's input, in radii of the queried circle."""
PADDING_VALUE = 128
"""The grey that fills an input beyond the photo's edges."""


def create_convolution(
    input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1
) -> nn.Module:
    padding = (kernel_size - 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


def normalize_pixels(pixels: Tensor) -> Tensor:
    return (pixels - PADDING_VALUE) * (1 / 64)


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channels, channels)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.convolution(features)


def create_stage(input_channels: int, output_channels: int, block_count: int) -> nn.Module:
    blocks = [ResidualBlock(output_channels) for _ in range(block_count)]
    return nn.Sequential(create_convolution(input_channels, output_channels, stride=2), *blocks)


class MergeBlock(nn.Module):
    """Adds upsampled coarse features to fine ones."""

    def __init__(self, coarse_channels: int, fine_channels: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(coarse_channels, fine_channels, 1)
        self.convolution = create_convolution(fine_channels, fine_channels)

    def forward(self, coarse: Tensor, fine: Tensor) -> Tensor:
        return self.convolution(fine + functional.interpolate(self.projection(coarse), scale_factor=2.0))


class Locator(nn.Module):
    """Per cell: the logit of a sphere's centre, its x and y offsets in cells, and its log radius ratio."""

    def __init__(self) -> None:
        super().__init__()
        self.stride_4 = nn.Sequential(create_convolution(3, 16, kernel_size=6, stride=4), ResidualBlock(16))
        self.stride_8 = create_stage(16, 32, 1)
        self.stride_16 = create_stage(32, 48, 2)
        self.stride_32 = create_stage(48, 64, 2)
        self.merge_16 = MergeBlock(64, 48)
        self.merge_8 = MergeBlock(48, 32)
        self.merge_4 = MergeBlock(32, 16)
        self.head = nn.Conv2d(16, 4, 1)
        self.head.bias.data = torch.tensor([-4.0, 0.0, 0.0, 0.0])

    def forward(self, pixels: Tensor) -> Tensor:
        features_4 = self.stride_4(normalize_pixels(pixels))
        features_8 = self.stride_8(features_4)
        features_16 = self.stride_16(features_8)
        merged = self.merge_16(self.stride_32(features_16), features_16)
        return self.head(self.merge_4(self.merge_8(merged, features_8), features_4))


class Refiner(nn.Module):
    """Per crop: three class logits, x and y offsets in radii, the log radius ratio, and their log error."""

    def __init__(self) -> None:
        super().__init__()
        self.features = nn.Sequential(
            create_convolution(3, 16, kernel_size=4, stride=2),
            create_stage(16, 32, 2),
            create_stage(32, 48, 2),
            create_stage(48, 64, 1),
            create_convolution(64, 48, kernel_size=1),
        )
        self.hidden = nn.Sequential(
            nn.Flatten(), nn.Linear(48 * 4 * 4, 160, bias=False), nn.BatchNorm1d(160), nn.ReLU(inplace=True)
        )
        self.head = nn.Linear(160, 7)
        self.register_buffer("output_scale", torch.tensor([1.0, 1.0, 1.0, 0.1, 0.1, 0.1, 1.0]))
        self.head.bias.data[6] = -2.0

    def forward(self, pixels: Tensor) -> Tensor:
        return self.head(self.hidden(self.features(normalize_pixels(pixels)))) * self.output_scale
