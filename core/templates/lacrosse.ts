import { choice, measured, positions, profile, skill, type Template } from './template';

export const lacrosse: Template = {
  sport: 'Lacrosse',
  events: [
    {
      name: 'Stick skills',
      skills: [
        skill('Passing', 'Hands away from the body, overhand, to the receiver’s stick'),
        skill('Catching', 'Shows a target and gives with the ball, on the move'),
        skill('Cradling', 'Protects the stick at speed, in either hand'),
        skill('Ground balls', 'Gets low, scoops through, runs to space'),
        measured('reps', 'Wall ball', 'Clean catches off the wall in 30 seconds'),
      ],
    },
    {
      name: 'Offense',
      skills: [
        skill('Dodging', 'Sells the fake and accelerates past the defender'),
        skill('Shooting', 'Turns the hips, follows through, picks a corner'),
      ],
    },
    {
      name: 'Defense',
      skills: [
        skill('Footwork', 'Approaches under control and defends with the feet'),
        skill('Positioning', 'Stays goal side, sees ball and mark, talks'),
      ],
    },
    {
      name: 'Scrimmage',
      skills: [
        skill('Field sense', 'Moves without the ball and makes the early pass'),
        skill('Hustle', 'Sprints in transition and rides hard after a turnover'),
      ],
    },
    {
      name: 'Goalkeeping',
      optional: true,
      skills: [
        skill('Saves', 'Steps to the shot, top hand first, body behind the stick', 0),
        skill('Clearing', 'Finds the outlet quickly and throws on target', 0),
      ],
    },
    profile(
      choice('Stronger hand', 'Right', 'Left', 'Both'),
      positions('Attack', 'Midfield', 'Defense', 'Goalie'),
    ),
  ],
};
