// Windows has no command for the output volume, so this calls the Core Audio API.
// COM binds methods by position: the parameterless ones only occupy their vtable slots.
using System;
using System.Runtime.InteropServices;

[ComImport, Guid("BCDE0395-E52F-467C-8E3D-C4579291692E")]
class MMDeviceEnumerator { }

[ComImport, Guid("A95664D2-9614-4F35-A746-DE8DB63617E6")]
[InterfaceType(ComInterfaceType.InterfaceIsIUnknown)]
interface IMMDeviceEnumerator
{
    void EnumAudioEndpoints();
    IMMDevice GetDefaultAudioEndpoint(int dataFlow, int role);
}

[ComImport, Guid("D666063F-1587-4E43-81F1-B948E807363F")]
[InterfaceType(ComInterfaceType.InterfaceIsIUnknown)]
interface IMMDevice
{
    IAudioEndpointVolume Activate(ref Guid interfaceId, int classContext, IntPtr parameters);
}

[ComImport, Guid("5CDF2C82-841E-4546-9722-0CF74078229A")]
[InterfaceType(ComInterfaceType.InterfaceIsIUnknown)]
interface IAudioEndpointVolume
{
    void RegisterControlChangeNotify();
    void UnregisterControlChangeNotify();
    void GetChannelCount();
    void SetMasterVolumeLevel();
    void SetMasterVolumeLevelScalar(float level, IntPtr eventContext);
    void GetMasterVolumeLevel();
    float GetMasterVolumeLevelScalar();
    void SetChannelVolumeLevel();
    void SetChannelVolumeLevelScalar();
    void GetChannelVolumeLevel();
    void GetChannelVolumeLevelScalar();
    void SetMute(int isMuted, IntPtr eventContext);
    int GetMute();
}

public static class OutputVolume
{
    const int RenderDataFlow = 0;
    const int MultimediaRole = 1;
    const int AllClassContexts = 23;

    static IAudioEndpointVolume GetEndpoint()
    {
        var enumerator = (IMMDeviceEnumerator)new MMDeviceEnumerator();
        var device = enumerator.GetDefaultAudioEndpoint(RenderDataFlow, MultimediaRole);
        var interfaceId = typeof(IAudioEndpointVolume).GUID;
        return device.Activate(ref interfaceId, AllClassContexts, IntPtr.Zero);
    }

    public static int GetLevelPercent()
    {
        return (int)Math.Round(GetEndpoint().GetMasterVolumeLevelScalar() * 100);
    }

    public static bool IsMuted()
    {
        return GetEndpoint().GetMute() != 0;
    }

    public static void SetVolume(int levelPercent, bool isMuted)
    {
        var endpoint = GetEndpoint();
        endpoint.SetMasterVolumeLevelScalar(levelPercent / 100f, IntPtr.Zero);
        endpoint.SetMute(isMuted ? 1 : 0, IntPtr.Zero);
    }
}
