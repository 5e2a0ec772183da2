import { StyleSheet } from 'react-native';

const TEXT_TYPES = ['Text', 'TextInput'];
const WEB_ONLY_STYLE_VALUE = /^(sticky|fixed|block|grid|inline.*|calc\(.*|-?[\d.]+(px|r?em|d?v[hw]))$/;

const isVerticalScrollView = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;

/** Lists what a browser accepts and a phone rejects, in a rendered tree such as `screen.toJSON()`. */
export function findNativeFaults(node, { parentType, isInScrollView = false } = {}) {
  if (Array.isArray(node)) return node.flatMap((child) => findNativeFaults(child, { parentType, isInScrollView }));
  if (typeof node === 'string') return TEXT_TYPES.includes(parentType) ? [] : [`Text outside <Text>: "${node}"`];

  const faults = Object.entries(StyleSheet.flatten(node.props.style) ?? {})
    .filter(([, value]) => typeof value === 'string' && WEB_ONLY_STYLE_VALUE.test(value))
    .map(([property, value]) => `Web-only style: ${property}: ${value}`);
  if (isInScrollView && isVerticalScrollView(node)) faults.push('Vertical scroll view inside another');

  const childContext = {
    parentType: node.type,
    isInScrollView: node.type !== 'Modal' && (isInScrollView || isVerticalScrollView(node)),
  };
  return [...faults, ...findNativeFaults(node.children ?? [], childContext)];
}
