/* symbolBoxes.ts holds the same sizes for collision detection. */

/* A 44 px touch target, centred on the position, with the visible head in its middle. */
.symbol {
  position: absolute;
  top: -22px;
  left: -22px;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  cursor: inherit;
  -webkit-tap-highlight-color: transparent;
}

span.symbol {
  pointer-events: none;
}

.water {
  z-index: 1;
  --size: 24px;
  --fill: var(--waterPin);
  --onFill: var(--onWaterPin);
  color: var(--waterText);
}

.spot {
  z-index: 4;
  --size: 30px;
  --fill: var(--spotPin);
  --onFill: var(--onSpotPin);
  color: var(--text);
}

.shop {
  z-index: 2;
  --size: 26px;
  --fill: var(--shopPin);
  --onFill: var(--onShopPin);
  color: var(--text);
}

.draft {
  z-index: 5;
}

.head {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  background: var(--fill);
  color: var(--onFill);
}

.pin .head,
.cluster .head {
  border: 1.5px solid var(--pinOutline);
  box-shadow: 0 1px 3px var(--pinShadow);
}

button:active .head {
  filter: brightness(0.8);
}

.shop .head {
  border-radius: 7px;
}

/* Generated content keeps the glyph out of the pin's text. */
[data-glyph]::before {
  content: attr(data-glyph);
}

.glyph {
  font: calc(var(--size) * 0.62) / 1 Icons;
}

/* A drop whose tip points at the position. */
.pin.spot {
  top: -48px;
}

.pin.spot .head {
  border-radius: 50% 50% 2px;
  transform: rotate(45deg);
}

.pin.spot .glyph {
  transform: rotate(-45deg);
}

.pin[aria-current='true'] {
  z-index: 5;
  --size: 34px;
}

.pin[aria-current='true'] .head {
  box-shadow:
    0 0 0 2.5px var(--selection),
    0 2px 8px 2px var(--pinShadow);
}

.cluster {
  --size: 32px;
}

.cluster .head {
  flex-direction: column;
  font-weight: 600;
  line-height: 13px;
}

.cluster .glyph {
  font: 12px/10px Icons;
}

.cluster.water .head {
  --fill: var(--waterCluster);
  --onFill: var(--onWaterCluster);
  border-color: var(--waterPin);
}

.town {
  --size: 4px;
  --fill: currentColor;
  color: var(--mutedText);
}

.town.major {
  --size: 6px;
  color: var(--text);
}

.user-position {
  z-index: 3;
  --size: 20px;
  --fill: var(--userPosition);
  background: var(--userPositionHalo);
}

.user-position .head {
  border: 3px solid var(--userPositionOutline);
  box-shadow: 0 1px 4px var(--pinShadow);
}

.label {
  --distance: calc(50% + var(--size) / 2 + 2px);
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  text-align: center;
  pointer-events: none;
}

.label.right {
  left: var(--distance);
  align-items: flex-start;
  text-align: left;
}

.label.left {
  right: var(--distance);
  align-items: flex-end;
  text-align: right;
}

.label.above {
  bottom: var(--distance);
}

.label.below {
  top: var(--distance);
}

.name {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  width: max-content;
  max-width: 128px;
  padding: 1px 2px;
  overflow: hidden;
  overflow-wrap: anywhere;
  line-height: 14px;
  text-shadow:
    1px 1px 1px var(--textHalo),
    1px -1px 1px var(--textHalo),
    -1px 1px 1px var(--textHalo),
    -1px -1px 1px var(--textHalo);
}

.pin .name,
.major .name {
  font-weight: 600;
}

.rating {
  display: flex;
  padding: 1px 2px;
  border-radius: 6px;
  background: var(--textHalo);
  color: var(--emptyStar);
  font: 12px/11px Icons;
}

.star.filled {
  color: var(--star);
}
