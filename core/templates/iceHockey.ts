import { choice, positions, profile, skill, timed, type Template } from './template';

export const iceHockey: Template = {
  sport: 'Ice hockey',
  events: [
    {
      name: 'Skating',
      skills: [
        skill('Forward stride', 'Knees bent, full extension, quick first three steps'),
        skill('Backward skating', 'Chest up, strong C-cuts, holds speed in transitions'),
        skill('Edges', 'Crossovers, tight turns and stops in both directions'),
        timed('Timed skate', 'Goal line to the far blue line, from a standing start'),
      ],
    },
    {
      name: 'Puck skills',
      skills: [
        skill('Stickhandling', 'Soft hands, head up, keeps the puck at speed'),
        skill('Passing', 'Flat and on the tape; cushions the puck when receiving'),
        skill('Shooting', 'Transfers weight, releases quickly, hits the net'),
      ],
    },
    {
      name: 'Scrimmage',
      skills: [
        skill('Hockey sense', 'Finds open ice, supports the puck, reads the next play'),
        skill('Compete level', 'Wins races and puck battles; backchecks hard'),
      ],
    },
    {
      name: 'Goaltending',
      optional: true,
      skills: [
        skill('Crease movement', 'Shuffles and T-pushes in balance; arrives square', 0),
        skill('Saves', 'Tracks the puck into the body and steers rebounds wide', 0),
      ],
    },
    profile(choice('Shoots', 'Left', 'Right'), positions('Forward', 'Defense', 'Goalie')),
  ],
};
