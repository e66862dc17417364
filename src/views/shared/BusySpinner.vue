<template>
  <span class="spinner" aria-hidden="true" />
</template>

<style scoped>
.spinner {
  display: inline-block;
  flex: none;
  width: 20px;
  height: 20px;
  border: 3px solid currentcolor;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: turn 0.9s linear infinite;
  }
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}
</style>
