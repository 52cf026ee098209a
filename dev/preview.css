html {
  display: grid;
  place-items: center;
  height: 100%;
  overflow: hidden;
  background: #080a07;
}

body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
}

* {
  scrollbar-width: none;
}

/* The transform confines modals, which are position: fixed, to the frame. */
body.phone-frame {
  overflow: hidden;
  transform: translateZ(0);
  border-radius: 28px;
  box-shadow: 0 0 0 8px #2c3529;
}

/*
 * On a phone, covered or preloaded screens and inactive tabs keep their layout and are not drawn.
 * React Navigation's browser views collapse the screens, so that a list measures empty rows and
 * renders all of them, and draw the tabs.
 */
[aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1']) {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}
