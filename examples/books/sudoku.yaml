title: Sudoku Step by Step
subtitle: Four levels, from Easy to Expert
author: Puzzle Book Creator
page: 6x9
theme: bold
contents: true
dividers: true
seed: 7
cover: { layout: tiles, palette: tomato }
sections:
  - { tool: sudoku, difficulty: easy, count: 75, perPage: 2 }
  - { tool: sudoku, difficulty: medium, count: 75, perPage: 2 }
  - { tool: sudoku, difficulty: hard, count: 75, perPage: 2 }
  - { tool: sudoku, difficulty: expert, count: 75, perPage: 2 }
