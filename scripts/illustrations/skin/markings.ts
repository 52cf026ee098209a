import type { Body } from '../geometry/body';
import type { Fish } from '../geometry/fish';
import { parseColor } from '../math/color';
import { createUniformSpline, lerp, smoothstep } from '../math/interpolation';
import { createRandom, sampleFractalNoise } from '../math/noise';
import type { Marking } from '../schema/markingSchema';
import type { Layer } from './layer';
import { createEllipseLayer, createSpotLayers } from './spots';

type MarkingOf<T extends Marking['type']> = Extract<Marking, { type: T }>;

/** 1 inside `range`, falling to 0 over `fade` around both ends. */
function getRangeCoverage(range: readonly [number, number], fade: number, value: number): number {
  return (
    smoothstep(range[0] - fade, range[0], value) * smoothstep(range[1] + fade, range[1], value)
  );
}

function getBandCoverage(distance: number, width: number, softness: number): number {
  return smoothstep(1 + softness, 1 - softness, Math.abs(distance) / Math.max(0.01, width / 2));
}

function createBarLayers(bars: MarkingOf<'bars'>, body: Body, random: () => number): Layer[] {
  const getWidth = createUniformSpline(bars.widths);
  const [startLevel, endLevel] = bars.level;
  return bars.positions.map(position => {
    const size = lerp(0.85, 1.15, random()) * (body.getDepth(position) / body.maximumDepth) ** 0.4;
    const levelRange = [startLevel, endLevel * lerp(0.88, 1, random())] as const;
    const extent = Math.max(...bars.widths) * 1.2 + bars.roughness + Math.abs(bars.slant);
    return {
      color: parseColor(bars.color),
      opacity: bars.opacity,
      left: position - extent,
      right: position + extent,
      getCoverage: ({ x, level, warpX }) => {
        const fraction = (level - startLevel) / (levelRange[1] - startLevel);
        const distance = x + warpX * bars.roughness - position - bars.slant * level;
        return (
          getBandCoverage(distance, getWidth(fraction) * size, bars.softness) *
          getRangeCoverage(levelRange, 0.1, level)
        );
      },
    };
  });
}

function createStripeLayer(stripe: MarkingOf<'stripe'>, body: Body): Layer {
  const getLevel = createUniformSpline(stripe.levels);
  const [start, end] = stripe.x;
  const fade = Math.min(5, stripe.width * 2);
  return {
    color: parseColor(stripe.color),
    opacity: stripe.opacity,
    left: start - fade,
    right: end + fade,
    getCoverage: ({ x, level, depth, warpY }) => {
      const distance = (level - getLevel((x - start) / (end - start))) * depth;
      const width = stripe.width * Math.sqrt(depth / body.maximumDepth);
      return (
        getBandCoverage(distance + warpY * stripe.roughness, width, stripe.softness) *
        getRangeCoverage(stripe.x, fade, x)
      );
    },
  };
}

function createMottleLayer(mottle: MarkingOf<'mottle'>, random: () => number): Layer {
  const { size, coverage, softness, roughness } = mottle;
  const noiseOffset = random() * 500;
  const threshold = 0.5 - coverage;
  const fade = 3;
  return {
    color: parseColor(mottle.color),
    opacity: mottle.opacity,
    left: mottle.x[0] - fade,
    right: mottle.x[1] + fade,
    getCoverage: ({ x, y, level, warpX, warpY }) => {
      const region =
        getRangeCoverage(mottle.level, 0.15, level) * getRangeCoverage(mottle.x, fade, x);
      if (region === 0) return 0;
      const noise = sampleFractalNoise(
        (x + warpX * roughness) / (size * 1.2) + noiseOffset,
        (y + warpY * roughness) / size,
      );
      return mottle.pattern === 'worms'
        ? region * getBandCoverage(noise, coverage, softness)
        : region * smoothstep(threshold - softness, threshold + softness, noise + warpX * 0.22);
    },
  };
}

export function createMarkingLayers({ drawing, body, seed }: Fish): Layer[] {
  return drawing.markings.flatMap((marking, index) => {
    const random = createRandom(seed + index);
    switch (marking.type) {
      case 'spots':
        return createSpotLayers(marking, body, random);
      case 'bars':
        return createBarLayers(marking, body, random);
      case 'stripe':
        return createStripeLayer(marking, body);
      case 'patch':
        return createEllipseLayer(marking, body.getPoint(marking.x, marking.level), marking.radii);
      case 'mottle':
        return createMottleLayer(marking, random);
    }
  });
}
