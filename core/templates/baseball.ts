import { choice, measured, positions, profile, skill, timed, type Template } from './template';

export const baseball: Template = {
  sport: 'Baseball',
  events: [
    {
      name: 'Hitting',
      skills: [
        skill('Mechanics', 'Balanced stance, short stride, head still through the swing'),
        skill('Contact', 'Tracks the pitch and finds the barrel again and again'),
        skill('Power', 'Quick bat, uses the legs, ball jumps off the barrel'),
      ],
    },
    {
      name: 'Fielding',
      skills: [
        skill('Infield', 'Gets in front, stays low, soft hands, quick transfer'),
        skill('Outfield', 'Reads the fly ball early, takes a direct route, catches it'),
      ],
    },
    {
      name: 'Throwing',
      skills: [
        skill('Arm strength', 'Ball carries on a line to the base'),
        skill('Accuracy', 'Steps at the target and hits the chest'),
      ],
    },
    {
      name: 'Running',
      skills: [
        skill('Speed', 'Quick out of the box and hard through first base'),
        timed('Home to first', 'From the first step out of the box to the touch of the bag'),
        skill('Base running', 'Tight turns, touches the inside corner, picks up the coach'),
      ],
    },
    {
      name: 'Pitching',
      optional: true,
      skills: [
        skill('Control', 'Repeats the delivery and throws strikes', 0),
        measured('mph', 'Velocity', 'Fastball on the radar gun, without overthrowing'),
      ],
    },
    profile(
      choice('Throws', 'Right', 'Left'),
      choice('Bats', 'Right', 'Left', 'Both'),
      positions('Pitcher', 'Catcher', 'Infield', 'Outfield'),
    ),
  ],
};
