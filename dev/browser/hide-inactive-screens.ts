/**
 * Hides the screens that the router marks `inert` while they keep their size, as on a phone. By
 * default a covered screen gets `display: none`, where FlashList measures every row as 0 high and
 * so renders them all, and an inactive tab stays displayed behind the active one.
 */
export function hideInactiveScreens(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync("[inert] { display: flex !important; content-visibility: hidden; opacity: 0 }");
  document.adoptedStyleSheets.push(sheet);
}
