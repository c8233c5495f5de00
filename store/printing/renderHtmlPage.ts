import { escape } from "html-escaper";

/** Returns a self-contained HTML page. `title` is plain text, and `body` must already be escaped. */
export function renderHtmlPage({
  title,
  styles,
  body,
}: {
  title: string;
  styles: string;
  body: string;
}): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${escape(title)}</title>
    <style>${styles}</style></head><body>${body}</body></html>`;
}
