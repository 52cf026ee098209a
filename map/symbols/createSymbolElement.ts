// Names come from users and servers, so they enter the DOM only as text nodes and attributes.
import { DomUtil } from 'leaflet';
import type { MapTexts } from '../texts';
import { GLYPHS } from './glyphs';
import type { ClusterSymbol, LabelSide, MapSymbol, Pin, PinSymbol, TownSymbol } from './types';

const MAX_RATING = 5;

function appendLabel(parent: HTMLElement, text: string, side: LabelSide): HTMLElement {
  const label = DomUtil.create('span', `label ${side}`, parent);
  DomUtil.create('span', 'name', label).textContent = text;
  return label;
}

function appendRating(label: HTMLElement, rating: number): void {
  const row = DomUtil.create('span', 'rating', label);
  for (let value = 1; value <= MAX_RATING; value++) {
    DomUtil.create('span', value <= rating ? 'star filled' : 'star', row).dataset.glyph =
      GLYPHS.star;
  }
}

function describePin({ kind, name, rating }: Pin, texts: MapTexts): string {
  if (!rating) return `${name}, ${texts.pinDescriptions[kind]}`;
  return `${name}, ${rating} ${rating === 1 ? texts.star : texts.stars}`;
}

function createPinElement(pin: PinSymbol, texts: MapTexts): HTMLElement {
  const button = DomUtil.create('button', `symbol pin ${pin.kind}`);
  button.setAttribute('aria-label', describePin(pin, texts));
  button.setAttribute('aria-current', String(pin.isSelected));
  DomUtil.create('span', 'glyph', DomUtil.create('span', 'head', button)).dataset.glyph =
    GLYPHS[pin.kind];
  if (pin.labelSide) {
    const label = appendLabel(button, pin.name, pin.labelSide);
    if (pin.rating) appendRating(label, pin.rating);
  }
  return button;
}

function createClusterElement({ kind, count }: ClusterSymbol, texts: MapTexts): HTMLElement {
  const button = DomUtil.create('button', `symbol cluster ${kind}`);
  button.setAttribute('aria-label', `${count} ${texts.clusterKinds[kind]}, ${texts.zoomIn}`);
  const head = DomUtil.create('span', 'head', button);
  DomUtil.create('span', 'glyph', head).dataset.glyph = GLYPHS[kind];
  head.append(String(count));
  return button;
}

function createTownElement({ name, isMajor, labelSide }: TownSymbol): HTMLElement {
  const element = DomUtil.create('span', isMajor ? 'symbol town major' : 'symbol town');
  element.setAttribute('aria-hidden', 'true');
  DomUtil.create('span', 'head', element);
  appendLabel(element, name, labelSide);
  return element;
}

export function createSymbolElement(symbol: MapSymbol, texts: MapTexts): HTMLElement {
  switch (symbol.type) {
    case 'pin':
      return createPinElement(symbol, texts);
    case 'cluster':
      return createClusterElement(symbol, texts);
    case 'town':
      return createTownElement(symbol);
  }
}
