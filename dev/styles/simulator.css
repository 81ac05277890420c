.simulator {
  position: absolute;
  inset: 0;
  display: none;
  padding: 16px;
  overflow-y: auto;
  background: var(--page);
}

.simulator[data-open='true'] {
  display: block;
}

@media (min-width: 820px) and (min-height: 500px) {
  .simulator {
    position: static;
    display: block;
    flex: 1;
    max-width: 1020px;
    padding: 24px 24px 10px 8px;
    background: none;
  }

  .close-button {
    display: none;
  }
}

.simulator header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  margin-bottom: 16px;
}

.simulator h1 {
  font-size: 24px;
}

.sound-status {
  margin: 0;
  padding: 9px 16px;
  border-radius: 18px;
  background: var(--card);
  color: var(--secondary-text);
  font-family: Quicksand_700Bold, sans-serif;
}

.sound-status[data-active='true'] {
  background: var(--sounding);
  color: #ffffff;
}

.cards {
  columns: 300px;
  column-gap: 14px;
}

.card {
  margin-bottom: 14px;
  padding: 16px 18px 14px;
  border-radius: 18px;
  background: var(--card);
  break-inside: avoid;
}

.card h2 {
  margin-bottom: 4px;
  font-size: 16px;
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  text-align: start;
}

.control-row + .control-row {
  border-top: 1px solid var(--border);
}

.control-row select {
  padding: 7px 8px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--primary);
  font-family: Quicksand_600SemiBold, sans-serif;
  field-sizing: content;
}

.control-row input {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: radial-gradient(circle, var(--knob, #ffffff) 9.5px, transparent 10.5px) left / 26px
    no-repeat var(--track, #a39795);
  appearance: none;
  cursor: pointer;
  transition: background-position 120ms;
}

.control-row input:checked {
  --knob: var(--on-primary);
  --track: var(--primary);
  background-position: right;
}

.field-label {
  display: block;
  margin: 10px 0 5px;
}

.field {
  display: block;
  width: 100%;
  padding: 11px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 16px;
  resize: vertical;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
}

.button-row .button {
  flex: 1 0 auto;
  min-width: 28%;
}

.button {
  min-height: 42px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 21px;
  color: var(--primary);
  font:
    13px Quicksand_700Bold,
    sans-serif;
}

.button:enabled:hover {
  background: var(--tint);
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.4;
}

.button.primary,
.button.primary:hover {
  flex-grow: 4;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 15px;
}

.hint,
.sent-sms small,
.notification small {
  color: var(--secondary-text);
  font-size: 12px;
}

.hint {
  margin: 8px 0 0;
}

.sent-sms {
  display: grid;
  gap: 6px;
  max-height: 150px;
  margin: 10px 0 0;
  padding: 0;
  overflow-y: auto;
}

.sent-sms li {
  display: grid;
  padding: 8px 12px;
  border-radius: 14px 14px 4px;
  background: var(--tint);
  overflow-wrap: anywhere;
}
