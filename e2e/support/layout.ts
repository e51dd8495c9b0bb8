export const PHONES = [
  { width: 320, height: 568 },
  { width: 393, height: 852 },
];
const LEAST_TARGET = 44;

/** The controls that lack a name or a full-size target, or run off the side. */
export function layoutFaults(page) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('link'))
    .or(page.getByRole('radio'))
    .or(page.getByRole('switch'))
    .or(page.getByRole('tab'))
    .or(page.getByRole('textbox'));
  return controls.evaluateAll(
    (elements, least) =>
      elements
        .filter(element => {
          const { width, height, left, right } =
            element.getBoundingClientRect();
          const named =
            element.getAttribute('aria-label') || element.textContent;
          return (
            !named ||
            width < least ||
            height < least ||
            left < 0 ||
            right > innerWidth
          );
        })
        .map(element => element.outerHTML.slice(0, 200)),
    LEAST_TARGET,
  );
}
