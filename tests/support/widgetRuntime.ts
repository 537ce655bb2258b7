import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

const LIBRARY = 'node_modules/expo-widgets';
export const WIDGET_RUNTIME = `${LIBRARY}/bundle/build/ExpoWidgets.bundle`;

export interface ViewNode {
  type: string;
  props: { text?: string; destination?: string; modifiers?: Record<string, unknown>[]; children?: unknown };
}

let runtime: Record<string, unknown> | undefined;

/** Runs a layout as the extension does: alone, in expo-widgets' own bundle, which `npm run pretest:app` builds. */
export function renderLayout(layout: string, props: object, environment: object) {
  if (!runtime) {
    runtime = createContext({});
    runInContext(readFileSync(WIDGET_RUNTIME, 'utf8'), runtime);
  }
  const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  return JSON.parse(runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${call})`, runtime));
}

export function nodesOf(tree: unknown): ViewNode[] {
  if (Array.isArray(tree)) return tree.flatMap(nodesOf);
  const node = tree as ViewNode | undefined;
  return node?.type ? [node, ...nodesOf(node.props.children)] : [];
}

export const textsOf = (tree: unknown) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);

export function modifierOf(node: ViewNode | undefined, type: string) {
  return node?.props.modifiers?.find(({ $type }) => $type === type);
}

export function colorOf(tree: unknown, text: string) {
  const node = nodesOf(tree).find(({ props }) => props.text === text);
  return (modifierOf(node, 'foregroundStyle')?.style as { color?: string }).color;
}

/** Views and modifiers that the Swift side does not know. A release build would silently draw nothing for them. */
export function unsupportedIn(tree: unknown) {
  const views = readFileSync(`${LIBRARY}/ios/Widgets/DynamicView.swift`, 'utf8');
  const registries = [
    `${LIBRARY}/ios/Widgets/WidgetModifiers.swift`,
    'node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  ]
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  return nodesOf(tree).flatMap(({ type, props }) => [
    ...(views.includes(`case "${type}":`) ? [] : [type]),
    ...(props.modifiers ?? []).map(({ $type }) => $type).filter((name) => !registries.includes(`register("${name}")`)),
  ]);
}
