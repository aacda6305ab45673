import type { Language } from '../core/language';

const ENGLISH = {
  puzzle: 'Puzzle',
  puzzles: 'Puzzles',
  pictures: 'Pictures',
  page: 'page',
  answerOn: 'Answer on page',
  answersOn: 'Answers on page',
  answersFrom: 'Answers from page',
  contents: 'Contents',
  howToPlay: 'How to Play',
  belongsTo: 'This book belongs to',
  rights:
    'All rights reserved. No part of this book may be reproduced without the written permission of its author.',
  closing:
    'Thank You\nWe hope that you enjoyed this book. If you did, a short review helps others to find it.',
  largePrint: 'Large print',
  easyToRead: 'Large type that is easy to read',
  answersAtBack: 'All answers at the back',
  blankBacks: 'Pictures on one side of the sheet only',
};

export type Wording = typeof ENGLISH;

/** The words that a book prints of its own. */
export const WORDINGS: Record<Language, Wording> = {
  en: ENGLISH,
  es: {
    puzzle: 'Juego',
    puzzles: 'Juegos',
    pictures: 'Dibujos',
    page: 'página',
    answerOn: 'Solución en la página',
    answersOn: 'Soluciones en la página',
    answersFrom: 'Soluciones desde la página',
    contents: 'Índice',
    howToPlay: 'Cómo se juega',
    belongsTo: 'Este libro pertenece a',
    rights:
      'Todos los derechos reservados. Ninguna parte de este libro puede reproducirse sin el permiso escrito de su autor.',
    closing:
      'Gracias\nEsperamos que hayas disfrutado de este libro. Si es así, una breve reseña ayudará a otros a encontrarlo.',
    largePrint: 'Letra grande',
    easyToRead: 'Letra grande y fácil de leer',
    answersAtBack: 'Todas las soluciones al final',
    blankBacks: 'Dibujos en una sola cara de la hoja',
  },
  fr: {
    puzzle: 'Jeu',
    puzzles: 'Jeux',
    pictures: 'Dessins',
    page: 'page',
    answerOn: 'Solution page',
    answersOn: 'Solutions page',
    answersFrom: 'Solutions dès la page',
    contents: 'Sommaire',
    howToPlay: 'Règles du jeu',
    belongsTo: 'Ce livre appartient à',
    rights:
      'Tous droits réservés. Aucune partie de ce livre ne peut être reproduite sans l’autorisation écrite de son auteur.',
    closing:
      'Merci\nNous espérons que ce livre vous a plu. Si c’est le cas, un bref avis aidera d’autres lecteurs à le trouver.',
    largePrint: 'Gros caractères',
    easyToRead: 'De gros caractères, faciles à lire',
    answersAtBack: 'Toutes les solutions à la fin',
    blankBacks: 'Des dessins imprimés au recto seulement',
  },
  de: {
    puzzle: 'Rätsel',
    puzzles: 'Rätsel',
    pictures: 'Bilder',
    page: 'Seite',
    answerOn: 'Lösung auf Seite',
    answersOn: 'Lösungen auf Seite',
    answersFrom: 'Lösungen ab Seite',
    contents: 'Inhalt',
    howToPlay: 'So geht’s',
    belongsTo: 'Dieses Buch gehört',
    rights:
      'Alle Rechte vorbehalten. Kein Teil dieses Buches darf ohne schriftliche Genehmigung vervielfältigt werden.',
    closing:
      'Vielen Dank\nWir hoffen, dass dir dieses Buch gefallen hat. Eine kurze Bewertung hilft anderen, es zu finden.',
    largePrint: 'Großdruck',
    easyToRead: 'Große, gut lesbare Schrift',
    answersAtBack: 'Alle Lösungen im Anhang',
    blankBacks: 'Einseitig bedruckte Bilder',
  },
};
