.workbench,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  flex-direction: column;
  overflow: hidden;
}
.switches {
  display: none;
}

@media (min-width: 1100px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: #d9e2e4;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #151d20;
    border-radius: 32px;
    box-shadow: 0 20px 50px #0c1e2440;
  }
  .switches {
    display: grid;
    gap: 14px;
    width: 280px;
    color: #151d20;
    font:
      14px/1.4 Inter_400Regular,
      sans-serif;
    accent-color: #0f5160;
  }
  .switches h2,
  .switches p {
    margin: 0;
  }
  .switches label {
    display: flex;
    align-items: center;
    gap: 10px;
  }
  .switches select {
    padding: 6px;
    font: inherit;
  }
}

/* A browser would scroll the list on a touch drag. On a phone, the gesture handler prevents that. */
[data-testid="drag-handle"] {
  touch-action: none;
}
