import { choice, measured, positions, profile, skill, timed, type Template } from './template';

export const softball: Template = {
  sport: 'Softball',
  events: [
    {
      name: 'Hitting',
      skills: [
        skill('Mechanics', 'Loads on time, hands stay inside the ball, balanced finish'),
        skill('Contact', 'Sees the ball in and squares up strikes'),
        skill('Power', 'Drives the ball with the hips and legs'),
        skill('Bunting', 'Squares early, bat at the top of the zone, deadens the ball'),
      ],
    },
    {
      name: 'Fielding',
      skills: [
        skill('Infield', 'Charges the grounder, glove out front, quick release'),
        skill('Outfield', 'Drop step first, calls the ball, catches it above the eyes'),
      ],
    },
    {
      name: 'Throwing',
      skills: [
        skill('Arm strength', 'Turns sideways and throws across the diamond on a line'),
        skill('Accuracy', 'Follows through and hits the receiver’s glove'),
      ],
    },
    {
      name: 'Running',
      skills: [
        skill('Speed', 'Explodes from the box and runs through first base'),
        timed('Home to first', 'From the first step out of the box to the touch of the bag'),
        skill('Base running', 'Times the lead, rounds the bag tightly, slides with confidence'),
      ],
    },
    {
      name: 'Pitching and catching',
      optional: true,
      skills: [
        skill('Pitch control', 'Smooth arm circle, same release point, throws strikes', 0),
        measured('mph', 'Pitch speed', 'Fastball on the radar gun, from the full distance'),
        skill('Catching', 'Quiet glove, blocks balls in the dirt, quick throw to second', 0),
      ],
    },
    profile(
      choice('Throws', 'Right', 'Left'),
      choice('Bats', 'Right', 'Left', 'Both'),
      positions('Pitcher', 'Catcher', 'Infield', 'Outfield'),
    ),
  ],
};
