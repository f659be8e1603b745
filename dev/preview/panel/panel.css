/* The colour variables are the app's, from tailwind.config.ts. */

.panel {
  width: 340px;
  height: min(844px, 100% - 48px);
  overflow-y: auto;
  border-radius: 20px;
  background: var(--container);
  scrollbar-width: thin;
}

.panel small {
  font-size: 12px;
  color: var(--muted);
}

.panel :where(button, a, select, input) {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  color: inherit;
  text-align: left;
  text-decoration: none;
  accent-color: var(--link);
  cursor: pointer;
}

.panel :where(select, [type='text']) {
  box-sizing: border-box;
  width: 132px;
  height: 28px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--container-muted);
}

.panel [role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, white 8.5px, transparent 9.5px) left / 22px no-repeat
    var(--input-border);
  appearance: none;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: var(--link);
  background-position: right;
}

.panel header {
  padding: 16px 16px 6px;
}

.panel h1 {
  margin: 0;
  font: 18px Inter_500Medium;
}

.panel-section {
  border-top: 1px solid var(--divider);
}

.panel-section > summary {
  display: flex;
  justify-content: space-between;
  padding: 10px 16px;
  font-family: Inter_500Medium;
  cursor: pointer;
}

.panel-section > summary::after {
  content: '›';
  color: var(--muted);
}

.panel-section[open] > summary::after {
  rotate: 90deg;
}

.panel-section > div {
  padding: 0 16px 12px;
}

.panel .panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 31px;
}

.panel button.panel-row {
  min-height: 26px;
  color: var(--link);
}

.panel-code {
  display: flex;
  align-items: center;
  height: 44px;
  margin-top: 8px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--container-muted);
  font-size: 22px;
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 8px 0;
}

.panel .panel-buttons > * {
  padding: 6px 10px;
  border-radius: 14px;
  background: var(--badge);
  font: 12px Inter_500Medium;
  color: var(--link);
}

.panel-notifications {
  display: grid;
  gap: 6px;
  max-height: 180px;
  overflow-y: auto;
}

.panel-notifications > button {
  display: grid;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--container-muted);
}

.panel-map {
  position: relative;
  height: 200px;
  overflow: hidden;
  border-radius: 12px;
}

.panel-map-marker {
  border: 3px solid white;
  border-radius: 50%;
  background: var(--link);
}
