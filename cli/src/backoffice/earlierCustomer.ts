import { Option } from 'commander';

export const earlierCustomer = () =>
  new Option('--meter-id <id>', 'the supply of a customer who has left');
