.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dde0d8;
}
.preview-phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 12px 48px rgb(0 0 0 / 22%);
}
/* A phone draws no focus ring and selects no text on a drag. */
.preview-phone {
  user-select: none;
}
.preview-phone input {
  outline: none;
}
.preview-panel {
  box-sizing: border-box;
  width: 320px;
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 18px;
  background: #fff;
  color: #111412;
  font:
    13px/1.4 system-ui,
    sans-serif;
  accent-color: #ad5a33;
}
.preview-panel h1 {
  margin: 0;
  font-size: 17px;
}
.preview-panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 6px 0 0;
  border: 0;
}
.preview-panel legend {
  padding: 0;
  color: #984f2f;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.preview-panel select,
.preview-panel input {
  max-width: 170px;
  font: inherit;
}
.preview-panel select,
.preview-panel button {
  padding: 4px 8px;
  border: 1px solid #dee2df;
  border-radius: 8px;
  background: #f7f8f6;
  color: inherit;
  font: inherit;
}
.preview-panel p {
  margin: 0;
  color: #4f5752;
  overflow-wrap: anywhere;
}
@media (max-width: 780px) {
  .preview-phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .preview-panel {
    display: none;
  }
}
/* Without a GPU, Chromium culls the mirror image of whatever covers the canvas. A skewed layer is never culled. */
.maplibregl-canvas {
  transform: rotate(0.001deg);
}
