import { choice, positions, profile, skill, timed, type Template } from './template';

export const soccer: Template = {
  sport: 'Soccer',
  events: [
    {
      name: 'Ball skills',
      skills: [
        skill('Dribbling', 'Close control at speed, both feet, head up'),
        skill('First touch', 'Cushions the ball into space, away from pressure'),
      ],
    },
    {
      name: 'Passing and shooting',
      skills: [
        skill('Passing', 'Right weight, to the correct foot, then moves'),
        skill('Shooting', 'Ankle locked, strikes cleanly, hits the target'),
      ],
    },
    {
      name: 'Athleticism',
      skills: [
        skill('Speed', 'Quick first steps, with and without the ball'),
        skill('Agility', 'Stops, turns and goes again without losing balance'),
        timed('Sprint 30 m', 'From a standing start, without the ball'),
      ],
    },
    {
      name: 'Small-sided game',
      skills: [
        skill('Decisions', 'Scans before receiving; knows when to pass or dribble'),
        skill('Defending', 'Closes down, stays goal side, waits for the tackle'),
        skill('Work rate', 'Reacts at once when the ball is won or lost'),
      ],
    },
    {
      name: 'Goalkeeping',
      optional: true,
      skills: [
        skill('Shot stopping', 'Set before the shot, body behind the ball, clean hands', 0),
        skill('Distribution', 'Finds a teammate quickly by hand or foot', 0),
      ],
    },
    profile(
      choice('Stronger foot', 'Right', 'Left', 'Both'),
      positions('Goalkeeper', 'Defender', 'Midfielder', 'Forward'),
    ),
  ],
};
