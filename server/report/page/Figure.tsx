/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {ComponentChildren, VNode} from 'preact';

interface FigureProps {
  title: string;
  children: ComponentChildren;
}

/** A titled chart or table that scrolls sideways on a narrow screen. */
export function Figure({title, children}: FigureProps): VNode {
  return (
    <figure>
      <h3>{title}</h3>
      <div class="scrollable">{children}</div>
    </figure>
  );
}
