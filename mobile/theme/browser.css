/* Metro applies plain stylesheets to the web build only. */

:root {
  color-scheme: light;
  background: var(--color-page);
}

:root.dark {
  color-scheme: dark;
}

* {
  scrollbar-width: thin;
}

/* Lets a long unbroken word wrap inside a row, as it does on a phone. */
:where(.shrink, .flex-1) {
  min-width: 0;
}

/* The inner ring keeps the outline visible on a blue or red fill. */
:root :focus-visible {
  outline: 2px solid var(--color-info-text);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--color-card);
}

/* The frame around a text input shows its focus. */
:root :is(input:not([type='checkbox']), textarea):focus-visible {
  outline: none;
  box-shadow: none;
}

/* react-native-web's font stack, which these plain DOM inputs do not inherit. */
input:is([type='date'], [type='time']) {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

/* Vendor prefixing turns Tailwind's placeholder reset into a grey colour on the empty input itself. */
:root :placeholder-shown {
  color: var(--color-foreground);
}

@keyframes entrance {
  from {
    opacity: 0;
    transform: var(--entrance-transform);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .entrance {
    animation: entrance 160ms ease-out;
  }
}

.entrance-bottom {
  --entrance-transform: translateY(32px);
}

.entrance-top {
  --entrance-transform: translateY(-16px);
}

.entrance-right {
  --entrance-transform: translateX(32px);
}

.entrance-center {
  --entrance-transform: scale(0.97);
}
