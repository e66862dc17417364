// For ESLint, which cannot read a component's type. vue-tsc finds the real one first.
declare module '*.vue' {
  const component: import('vue').DefineComponent;
  export default component;
}

declare module '@icons/*' {
  const icon: import('vue').Component;
  export default icon;
}
