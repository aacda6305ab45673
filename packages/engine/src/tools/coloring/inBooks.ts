import type { InBooks } from '../tool';
import type { ColoringPayload } from './settings';

const HEADING = { en: 'Coloring Pages', es: 'Dibujos para colorear', fr: 'Coloriages', de: 'Ausmalbilder' };

const HOW_TO_PLAY = {
  en: 'Use any colors that you like. Crayons and pencils work best. With markers, put a spare sheet behind the page.',
  es: 'Usa los colores que quieras. Lo mejor son las ceras y los lápices. Con rotuladores, pon una hoja debajo de la página.',
  fr: 'Choisis les couleurs que tu veux. Les crayons conviennent le mieux. Avec des feutres, glisse une feuille sous la page.',
  de: 'Nimm die Farben, die dir gefallen. Bunt- und Wachsmalstifte eignen sich am besten. Lege bei Filzstiften ein Blatt unter.',
};

export const IN_BOOKS: InBooks<ColoringPayload> = {
  heading: ({ language }) => HEADING[language],
  howToPlay: ({ language }) => HOW_TO_PLAY[language],
};
