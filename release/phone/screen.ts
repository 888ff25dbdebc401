export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };

const isHidden = ({ props }) =>
  props.display === "none" ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === "no-hide-descendants" ||
  props.activityState === 0;

const shownIn = (nodes) =>
  nodes
    .filter((node) => !isHidden(node))
    .flatMap((node) => [node, ...shownIn(node.children)]);

const textsIn = (nodes) =>
  shownIn(nodes).flatMap(({ type, props, children }) =>
    type === "RCTText"
      ? shownIn(children)
          .map((child) => child.props.text ?? "")
          .join("")
      : [],
  );

const nameOf = (node) =>
  node.props.accessibilityLabel ?? textsIn([node]).join(" ");

/** Fabric's UI manager, which keeps the tree of views and lays nothing out: each view fills the window. */
export function createScreen(clock) {
  let roots = [];
  let dispatch;
  const send = ({ tag, handle }, event, details = {}) =>
    dispatch(handle, event, { target: tag, ...details });

  const clone = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children,
  });
  const uiManager = {
    createNode(tag, type, _root, props, handle) {
      const node = { tag, type, props: { ...props }, handle, children: [] };
      if (node.props.onLayout)
        clock.nativeTimeout(() => send(node, "topLayout", { layout: FRAME }));
      if (type === "RNCSafeAreaProvider") {
        const insets = { top: 47, right: 0, bottom: 34, left: 0 };
        clock.nativeTimeout(() =>
          send(node, "topInsetsChange", { insets, frame: FRAME }),
        );
      }
      return node;
    },
    cloneNodeWithNewProps: (node, props) =>
      clone(node, props, [...node.children]),
    cloneNodeWithNewChildren: (node, children = []) =>
      clone(node, {}, children),
    cloneNodeWithNewChildrenAndProps: (node, ...rest) =>
      clone(node, rest.at(-1), rest.length > 1 ? rest[0] : []),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => (roots = set),
    registerEventHandler: (handler) => (dispatch = handler),
    measure: (_node, done) => done(0, 0, FRAME.width, FRAME.height, 0, 0),
    measureInWindow: (_node, done) => done(0, 0, FRAME.width, FRAME.height),
    measureLayout() {},
    setNativeProps() {},
    dispatchCommand() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
    findShadowNodeByTag_DEPRECATED() {},
  };

  const shows = (pattern) => textsIn(roots).some((text) => pattern.test(text));

  /** Waits up to ten of the phone's seconds for `find` to give something. */
  async function until(find, what) {
    for (let tries = 0; tries < 100; tries++) {
      const found = find();
      if (found) return found;
      await clock.pass(100);
    }
    throw new Error(`No ${what} on this screen: ${textsIn(roots).join(" | ")}`);
  }

  /** The last in the tree is the one on top. */
  const viewNamed = (name, matches) =>
    until(
      () =>
        shownIn(roots).findLast(
          (node) => matches(node) && nameOf(node) === name,
        ),
      name,
    );

  return {
    uiManager,
    shows,
    see: (pattern) => until(() => shows(pattern), pattern),

    async tap(name) {
      const view = await viewNamed(
        name,
        ({ props }) => props.accessible && props.focusable,
      );
      for (const event of ["topTouchStart", "topTouchEnd"]) {
        const touch = {
          identifier: 0,
          target: view.tag,
          timestamp: clock.now,
          ...{ pageX: 9, pageY: 9, locationX: 9, locationY: 9 },
        };
        const touches = event === "topTouchStart" ? [touch] : [];
        send(view, event, { ...touch, touches, changedTouches: [touch] });
        await clock.pass(event === "topTouchStart" ? 50 : 600);
      }
    },

    async type(label, text) {
      const field = await viewNamed(label, ({ type }) =>
        /TextInput/.test(type),
      );
      send(field, "topChange", { text, eventCount: 1 });
      await clock.pass(100);
    },
  };
}
