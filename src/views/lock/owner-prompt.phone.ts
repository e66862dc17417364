/** A phone shows the system's own. */
export default () => null;
