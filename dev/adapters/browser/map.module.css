.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map[data-interactive='false'] {
  pointer-events: none;
}

.map :global(.leaflet-container) {
  height: 100%;
  background: #e4eedf;
  font: inherit;
}

.map .basePane {
  z-index: 200;
}

.map .imagePane {
  z-index: 300;
}

.map[data-dark='true'] :global(.leaflet-container) {
  background: #6a747f;
}

.marker > div {
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}
