.control-panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 330px;
  max-height: min(844px, 100% - 32px);
  overflow-y: auto;
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}

.control-panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.control-panel h2 {
  margin: 0 0 2px;
  font:
    14px/19px Inter_600SemiBold,
    sans-serif;
}

.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--textSecondary);
}

.control-panel :is(button, input, select) {
  box-sizing: border-box;
  min-height: 28px;
  padding: 4px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--surfaceMuted);
  color: var(--text);
  font: inherit;
}

.control-panel :is(input, select) {
  width: 196px;
}

.control-panel button {
  cursor: pointer;
}

.control-panel button:hover {
  background: var(--accentMuted);
  color: var(--accent);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.reminder-list {
  display: grid;
  grid-auto-rows: max-content;
  gap: 4px;
  max-height: 128px;
  overflow-y: auto;
}

.reminder-list:empty {
  display: none;
}

.reminder-list button {
  display: flex;
  gap: 10px;
  text-align: left;
}

.reminder-list time {
  flex: none;
  color: var(--textSecondary);
  font-variant-numeric: tabular-nums;
}
