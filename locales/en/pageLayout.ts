export default {
  label: 'Layout',
  names: { auto: 'Auto', reflow: 'Reflow', sideways: 'Sideways', fit: 'Fit', strips: 'Strips' },
  descriptions: {
    auto: 'Reflows small text, and keeps a page whole where that reads better.',
    reflow: 'Wraps the lines at a readable size, one column after another.',
    sideways: 'Turns the page to run along the paper.',
    fit: 'Shrinks the whole page to the width of the paper.',
    strips: 'Enlarges the page over numbered strips that you join side by side.',
  },
  stripCountLabel: 'Number of strips',
  stripCount: '{{stripCount}} strips',
};
