import { ScrollView, Text as InlineText, View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { Text } from '@/components/Text';

import { MarkdownLink } from './MarkdownLink';

// The typographer would rewrite text such as "+-" and "(c)".
const markdownParser = MarkdownIt({ typographer: false });

// Rules key each node by its index. The library's own keys change on every parse, which would
// remount a streaming reply for each token.

function createBlockRule(className: string): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <View key={node.index} className={className}>
        {children}
      </View>
    );
  };
}

function createInlineRule(className: string): RenderFunction {
  return function renderInline(node, children) {
    return (
      <InlineText key={node.index} className={className}>
        {children.length > 0 ? children : node.content}
      </InlineText>
    );
  };
}

const renderPlainBlock = createBlockRule('');
const renderHeading = createBlockRule('pt-1');

const renderCode: RenderFunction = (node) => (
  <View key={node.index} className="rounded-2xl bg-surface p-3">
    <Text variant="secondary" tone="foreground" selectable>
      {node.content.trimEnd()}
    </Text>
  </View>
);

function getTextVariant(parent: ASTNode | undefined) {
  if (parent?.type.startsWith('heading')) return 'strong';
  if (parent?.type === 'th') return 'label';
  return parent?.type === 'td' ? 'secondary' : 'body';
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

const MAX_FITTING_COLUMNS = 3;

const renderTable: RenderFunction = (node, children) => {
  const columnCount = node.children[0]?.children[0]?.children.length ?? 0;
  const className = 'overflow-hidden rounded-2xl bg-surface';
  return columnCount <= MAX_FITTING_COLUMNS ? (
    <View key={node.index} className={className}>
      {children}
    </View>
  ) : (
    <ScrollView key={node.index} horizontal className={className}>
      <View style={{ width: columnCount * 128 }}>{children}</View>
    </ScrollView>
  );
};

const RULES: RenderRules = {
  body: (_node, children) => <View className="gap-2.5">{children}</View>,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  paragraph: renderPlainBlock,
  blockquote: createBlockRule('gap-2 border-l-2 border-separator pl-3'),
  hr: createBlockRule('h-px bg-separator'),
  bullet_list: createBlockRule('gap-1'),
  ordered_list: createBlockRule('gap-1'),
  list_item: (node, children, [list]) => (
    <View key={node.index} className="flex-row gap-2">
      <Text tone="muted">{getListMarker(node, list)}</Text>
      <View className="flex-1 gap-1">{children}</View>
    </View>
  ),
  table: renderTable,
  thead: renderPlainBlock,
  tbody: renderPlainBlock,
  tr: (node, children, [section]) => (
    <View
      key={node.index}
      className={`flex-row ${section?.type === 'tbody' ? 'border-t border-separator' : ''}`}
    >
      {children}
    </View>
  ),
  th: createBlockRule('flex-1 px-3 py-2'),
  td: createBlockRule('flex-1 px-3 py-2'),
  code_block: renderCode,
  fence: renderCode,
  textgroup: (node, children, [parent]) => (
    <Text
      key={node.index}
      variant={getTextVariant(parent)}
      tone="foreground"
      role={parent?.type.startsWith('heading') ? 'heading' : undefined}
    >
      {children}
    </Text>
  ),
  text: (node) => node.content,
  softbreak: () => '\n',
  // Outside of emphasis, a hard break ends the text group, and the next group starts a new line.
  hardbreak: (_node, _children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
  strong: createInlineRule('font-bold'),
  em: createInlineRule('italic'),
  s: createInlineRule('line-through'),
  code_inline: createInlineRule('bg-surface-secondary'),
  link: (node, children) => (
    <MarkdownLink key={node.index} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
  blocklink: renderPlainBlock,
  // Loading an image would contact a host that the user has not approved.
  image: (node) => (
    <Text key={node.index} variant="secondary">
      Picture not loaded
    </Text>
  ),
};

export function ReplyMarkdown({ text }: { text: string }) {
  return (
    <Markdown markdownit={markdownParser} rules={RULES}>
      {text}
    </Markdown>
  );
}
