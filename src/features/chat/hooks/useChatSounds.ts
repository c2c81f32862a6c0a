import { focusManager } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api';

import { useChatClient } from '../store/chatClientStore';

const SEND_SOUND: number = require('../../../../assets/sounds/send.wav');
const RECEIVE_SOUND: number = require('../../../../assets/sounds/receive.wav');

async function playSound(player: AudioPlayer): Promise<void> {
  try {
    // By default, expo-audio ignores the iOS silent switch and the Android ringer mode.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    player.play();
  } catch {
    // The audio session is unavailable, as it is during a phone call.
  }
}

/** Plays the send and receive sounds while the app is in the foreground and the setting is on. */
export function useChatSounds(): void {
  const { id: userId, soundOn } = useCurrentUser();
  const client = useChatClient();
  const sendPlayer = useAudioPlayer(SEND_SOUND);
  const receivePlayer = useAudioPlayer(RECEIVE_SOUND);

  useEffect(() => {
    if (!soundOn) return undefined;
    return client?.addFrameListener((frame) => {
      if (!focusManager.isFocused()) return;
      if (frame.type === 'ack' && frame.requestId === null) {
        void playSound(sendPlayer);
      } else if (frame.type === 'message.new' && frame.message.senderId !== userId) {
        void playSound(receivePlayer);
      }
    });
  }, [client, soundOn, userId, sendPlayer, receivePlayer]);
}
