.wide-layout {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #d9dee5;
  color: #1c2530;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  width: 390px;
  height: clamp(560px, 100vh - 48px, 844px);
  overflow: hidden;
  border: 10px solid #11151b;
  border-radius: 52px;
  background: #0b1017;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.system-bars::before,
.system-bars::after {
  content: "";
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}

.system-bars::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.system-bars::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7d8590;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that the app measures them with. */
.in-phone-frame > div[style*="safe-area-inset-top"] {
  padding: 47px 0 34px !important;
}

.controls {
  width: 290px;
  max-height: 100vh;
  overflow-y: auto;
}

.controls h1 {
  margin: 0;
  font-size: 20px;
}

.controls p {
  margin: 4px 0 8px;
}

.controls fieldset {
  margin: 16px 0 0;
  border: 1px solid #aab3bd;
  border-radius: 8px;
}

.controls legend {
  font-weight: 600;
}

.controls label {
  display: flex;
  gap: 8px;
  margin-bottom: 6px;
  white-space: nowrap;
}

.controls input[type="text"] {
  flex: 1;
  min-width: 0;
}
