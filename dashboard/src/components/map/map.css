/* Leaflet's own rules are in no cascade layer, so Tailwind's utilities cannot override them. */
.base-map .leaflet-container {
  height: 100%;
  background: var(--color-map-background);
  font: inherit;
  outline-offset: -2px;
}

.base-map .map-pointer,
.base-map .map-pointer .leaflet-interactive {
  cursor: pointer;
}

/* Opaque, because Leaflet can leave the tiles of an earlier zoom level underneath. */
.base-map .map-grid .leaflet-tile {
  background-color: var(--color-map-background);
  background-image:
    linear-gradient(var(--color-border) 1px, transparent 1px),
    linear-gradient(90deg, var(--color-border) 1px, transparent 1px);
  background-size: 64px 64px;
}

.base-map .leaflet-marker-icon.marker-icon {
  border: 2px solid var(--color-primary);
  box-shadow: 0 1px 3px rgb(15 23 42 / 0.4);
}

.base-map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 8px 16px;
}

.base-map .leaflet-control-scale-line {
  border-color: var(--color-muted);
  border-radius: 0 0 4px 4px;
  background: var(--color-surface);
  color: var(--color-foreground);
  font-size: 11px;
  text-shadow: none;
}

.base-map .leaflet-tooltip {
  max-width: 18rem;
  overflow: hidden;
  padding: 4px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--color-foreground);
  color: var(--color-background);
  font-size: 12px;
  text-overflow: ellipsis;
}

.base-map .leaflet-tooltip::before {
  display: none;
}

.base-map path.leaflet-interactive:focus:not(:focus-visible) {
  outline: none;
}

@media (prefers-color-scheme: dark) {
  .base-map .map-imagery {
    filter: invert(0.97) hue-rotate(180deg) brightness(1.7);
  }
}
