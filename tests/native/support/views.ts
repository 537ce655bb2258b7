export interface View {
  tag: number;
  type: string;
  props: Record<string, never>;
  children: View[];
  fiber: object;
}

/** Every view but those on a screen that is covered or in another tab. */
export function shownIn(view: View | undefined): View[] {
  if (!view || view.props.activityState === 0 || view.props.display === 'none') return [];
  return [view, ...(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children).flatMap(shownIn)];
}

export function textsIn(root: View | undefined): string[] {
  const textOf = (view: View) => shownIn(view).map(({ props }) => props.text ?? '');
  return shownIn(root).flatMap((view) => (view.type === 'RCTText' ? textOf(view).join('') : []));
}

/** React Native's renderer, after UIManagerBinding.cpp. It keeps the tree and lays nothing out. */
export function createFabric(global, onCreate: (view: View) => void) {
  const surfaces = new Map<number, View>();
  const views = new WeakMap<object, View>();
  const viewOf = (node: object) => views.get(node)!;
  let dispatch;

  /** To JavaScript, a node is an empty object. */
  function nodeOf(view: View) {
    const node = new global.Object();
    views.set(node, view);
    return node;
  }

  function clone(node: object, props = {}, children = viewOf(node).children) {
    return nodeOf({ ...viewOf(node), props: { ...viewOf(node).props, ...props }, children: [...children] });
  }

  const binding = {
    createNode(tag, type, _surface, props, fiber) {
      const view = { tag, type, props: props ?? {}, children: [], fiber };
      onCreate(view);
      return nodeOf(view);
    },
    cloneNodeWithNewProps: (node, props) => clone(node, props),
    cloneNodeWithNewChildren: (node) => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => viewOf(parent).children.push(viewOf(child)),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(viewOf(child)),
    completeRoot: (tag, children) => surfaces.set(tag, { tag, type: 'Root', props: {}, children, fiber: {} }),
    registerEventHandler: (handler) => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: () => null,
    dispatchCommand() {},
    measure() {},
    measureInWindow() {},
    measureLayout() {},
    setNativeProps() {},
  };

  return {
    binding,
    surfaces,
    send: (view: View, event: string, payload = {}) => dispatch(view.fiber, event, { target: view.tag, ...payload }),
  };
}
