// The pages' fonts. All ship with iOS, which supplies Chinese and emoji itself.
export const TYPEFACES = {
  book: 'Palatino',
  script: 'Snell Roundhand',
  till: 'Menlo',
  keys: 'Avenir Next',
  news: 'Georgia',
  masthead: 'Didot',
  typewriter: 'American Typewriter',
};
