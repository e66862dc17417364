<template>
  <ion-spinner aria-hidden="true" />
</template>

<style scoped>
ion-spinner {
  flex: none;
  width: 22px;
  height: 22px;
  color: inherit;
}
</style>
