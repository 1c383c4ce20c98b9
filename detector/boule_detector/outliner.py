"""The third network: it measures the outline of a sphere that is already centred in its crop.

It unwraps the crop around the centre, so the outline becomes a line and all directions share weights.
"""

import math

import torch
from torch import Tensor, nn

from boule_detector.networks import CROP_EXTENT, CROP_SIZE, normalize_pixels

ANGLE_COUNT = 64
SECTOR_COUNT = ANGLE_COUNT // 4
ANGLE_OVERLAP = 3
"""Repeated angles, which let unpadded convolutions wrap around."""
SECTOR_CHANNELS = 80
RING_COUNT = 24
INNER_RADIUS, OUTER_RADIUS = 0.45, 1.37
"""The unwrapped band, in radii of the queried circle. It includes the edge of the sky's reflection."""
OUTPUT_SCALE = 0.05


def compute_bilinear_taps() -> tuple[Tensor, Tensor]:
    """Return the pixel indices and weights, of shape (4, angles × rings), that unwrap a crop."""
    angles = torch.arange(-ANGLE_OVERLAP, ANGLE_COUNT)[:, None] * (math.tau / ANGLE_COUNT)
    radii_px = torch.linspace(INNER_RADIUS, OUTER_RADIUS, RING_COUNT) * (CROP_SIZE / 2 / CROP_EXTENT)
    x = (angles.cos() * radii_px + (CROP_SIZE - 1) / 2).flatten()
    y = (angles.sin() * radii_px + (CROP_SIZE - 1) / 2).flatten()
    corners = [(x.floor() + across, y.floor() + down) for down in (0, 1) for across in (0, 1)]
    indices = torch.stack([row * CROP_SIZE + column for column, row in corners]).int()
    weights = torch.stack([(1 - (x - column).abs()) * (1 - (y - row).abs()) for column, row in corners])
    return indices, weights


def compute_pooling_matrix() -> Tensor:
    """Return the matrix that averages the sectors, turning radial and tangential offsets into x and y."""
    matrix = torch.zeros(SECTOR_COUNT, 4, 4)
    for sector in range(SECTOR_COUNT):
        cosine, sine = math.cos(sector * math.tau / SECTOR_COUNT), math.sin(sector * math.tau / SECTOR_COUNT)
        matrix[sector, :2, :2] = torch.tensor([[cosine, sine], [-sine, cosine]]) * 2 * OUTPUT_SCALE
    matrix[:, 2, 2], matrix[:, 3, 3] = OUTPUT_SCALE, 1.0
    return matrix.view(-1, 4) / SECTOR_COUNT


def rotate_sectors(features: Tensor, shift: int) -> Tensor:
    return torch.cat([features[:, shift:], features[:, :shift]], dim=1)


class SectorLayer(nn.Module):
    """A dense layer applied to each sector of a (batch, sector, channel) tensor."""

    def __init__(self, input_channels: int, output_channels: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.Linear(input_channels, output_channels, bias=False), nn.BatchNorm1d(output_channels), nn.ReLU()
        )

    def forward(self, features: Tensor) -> Tensor:
        return self.layers(features.flatten(0, 1)).view(len(features), SECTOR_COUNT, -1)


class ContextBlock(nn.Module):
    """Shows each sector its neighbours, the opposite sector and the mean of all sectors."""

    def __init__(self) -> None:
        super().__init__()
        self.mean_projection = nn.Linear(SECTOR_CHANNELS, SECTOR_CHANNELS)
        self.mixing = SectorLayer(4 * SECTOR_CHANNELS, SECTOR_CHANNELS)
        self.projection = nn.Linear(SECTOR_CHANNELS, SECTOR_CHANNELS)

    def forward(self, features: Tensor) -> Tensor:
        own = features + self.mean_projection(features.mean(dim=1, keepdim=True))
        others = [rotate_sectors(features, shift) for shift in (-1, 1, SECTOR_COUNT // 2)]
        return features + self.projection(self.mixing(torch.cat([own, *others], dim=2)))


def create_band_convolution(
    input_channels: int, output_channels: int, kernel_size: tuple[int, int], stride: tuple[int, int]
) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class Outliner(nn.Module):
    """Per crop: x and y offsets in radii, the log radius ratio, and their log error."""

    def __init__(self) -> None:
        super().__init__()
        indices, weights = compute_bilinear_taps()
        self.register_buffer("tap_indices", indices.flatten(), persistent=False)
        self.register_buffer("tap_weights", weights[:, :, None], persistent=False)
        self.register_buffer("pooling", compute_pooling_matrix(), persistent=False)
        self.convolutions = nn.Sequential(
            create_band_convolution(3, 16, (3, 3), stride=(2, 1)),
            create_band_convolution(16, 32, (3, 4), stride=(2, 2)),
            create_band_convolution(32, 32, (1, 3), stride=(1, 1)),
        )
        self.sectors = nn.Sequential(
            SectorLayer(32 * 8, SECTOR_CHANNELS), *(ContextBlock() for _ in range(3))
        )
        self.head = nn.Linear(SECTOR_CHANNELS, 4)
        self.head.weight.data.mul_(0.1)
        self.head.bias.data = torch.tensor([0.0, 0.0, 0.0, -3.0])

    def forward(self, pixels: Tensor) -> Tensor:
        batch_size, channel_count = pixels.shape[:2]
        taps = (
            pixels.permute(0, 2, 3, 1)
            .reshape(batch_size, -1, channel_count)
            .index_select(1, self.tap_indices)
        )
        band = (taps.view(batch_size, 4, -1, channel_count) * self.tap_weights).sum(dim=1)
        band = band.view(batch_size, -1, RING_COUNT, channel_count).permute(0, 3, 1, 2)
        features = self.convolutions(normalize_pixels(band)).permute(0, 2, 3, 1).flatten(2)
        return self.head(self.sectors(features)).flatten(1) @ self.pooling
