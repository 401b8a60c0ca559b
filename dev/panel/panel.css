.panel {
  position: fixed;
  z-index: 10001;
  top: 42%;
  left: 0;
  box-sizing: border-box;
  overflow: auto;
  background: light-dark(#ffffff, #242b31);
  font-size: 13px;
}
.panel[open] {
  top: 0;
  width: min(100%, 310px);
  height: 100%;
  padding: 12px 16px;
  box-shadow: 0 0 16px #00000040;
}
.panel summary {
  cursor: pointer;
  font-family: Inter-Bold, sans-serif;
  font-size: 15px;
}
.panel:not([open]) {
  border-radius: 0 6px 6px 0;
  opacity: 0.6;
  background: #5f6b73;
}
.panel:not([open]) summary {
  width: 8px;
  height: 56px;
  font-size: 0;
  list-style: none;
}
.panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.panel legend {
  margin-bottom: 6px;
  padding: 0;
  color: light-dark(#0b6fa4, #3fb9f2);
  font-family: Inter-SemiBold, sans-serif;
}
.panel label,
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
.panel .row button {
  flex: 1 1 auto;
}
.panel :is(select, button, input) {
  font: inherit;
}
.panel
  :is(select, input[type='range'], input[type='number'], input[type='file']) {
  box-sizing: border-box;
  width: 160px;
}
.panel :is(select, button) {
  padding: 3px 6px;
}
.panel p {
  margin: 0;
  color: light-dark(#5f6b73, #a5b0b8);
}

@media (min-width: 800px) {
  .panel {
    left: calc(100% + 32px);
  }
  .panel[open] {
    border-radius: 14px;
    box-shadow: none;
  }
}
