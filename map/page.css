/* The colour variables come from src/theme/mapColors.ts, the fonts from scripts/map/buildMapFonts.ts. */

@font-face {
  font-family: Barlow;
  font-weight: 500;
  src: url('../build/map-fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url('../build/map-fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: Icons;
  src: url('../build/map-fonts/MaterialDesignIcons.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--foreignLand);
  font:
    500 13px/16px Barlow,
    sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#map {
  z-index: 0;
  outline: none;
}

/* All markers share this compositor layer, so a pan repaints none. */
.leaflet-marker-pane {
  will-change: transform;
}

.attribution {
  position: fixed;
  padding: 2px 8px;
  border-top-right-radius: 6px;
  background: var(--attributionBackground);
  color: var(--mutedText);
  font-size: 12px;
  pointer-events: none;
}
