import { choice, outOf, positions, profile, skill, timed, type Template } from './template';

export const basketball: Template = {
  sport: 'Basketball',
  events: [
    {
      name: 'Ball handling',
      skills: [
        skill('Dribbling', 'Low and controlled with either hand, eyes up'),
        skill('Passing', 'Steps into crisp chest and bounce passes, on target'),
        timed('Cone dribble', 'Through the cones and back, changing hands at each'),
      ],
    },
    {
      name: 'Shooting',
      skills: [
        skill('Form', 'Feet set, elbow under the ball, holds the follow-through'),
        skill('Layups', 'Takes off from the correct foot and finishes on both sides'),
        skill('Accuracy', 'Makes open shots at a range that suits the age'),
        outOf(5, 'Free throws', 'How many of five go in, from a line that suits the age'),
      ],
    },
    {
      name: 'Defense',
      skills: [
        skill('On the ball', 'Stays low, slides the feet, keeps in front without reaching'),
        skill('Rebounding', 'Finds a player, boxes out, takes the ball with two hands'),
      ],
    },
    {
      name: 'Scrimmage',
      skills: [
        skill('Court sense', 'Keeps spacing, cuts, sees the open teammate'),
        skill('Speed', 'Runs the floor and changes direction under control'),
        skill('Hustle', 'Sprints back, chases loose balls, talks to teammates'),
      ],
    },
    profile(
      choice('Stronger hand', 'Right', 'Left', 'Both'),
      positions('Guard', 'Forward', 'Center'),
    ),
  ],
};
