package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/group"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/sharelink"
)

func (s *Server) ListGroups(ctx context.Context, _ generated.ListGroupsRequestObject) (generated.ListGroupsResponseObject, error) {
	groups, err := s.Groups.List(ctx, getUserID(ctx))
	items := convertAll(groups, func(joined group.Group) generated.Group { return s.toGroup(ctx, joined) })
	return generated.ListGroups200JSONResponse{Items: items}, err
}

func (s *Server) CreateGroup(ctx context.Context, request generated.CreateGroupRequestObject) (generated.CreateGroupResponseObject, error) {
	created, err := s.Groups.Create(ctx, getUserID(ctx), cmp.Or(getValue(request.Body.ID), uuid.New()), request.Body.Name)
	return generated.CreateGroup201JSONResponse(s.toGroup(ctx, created)), err
}

func (s *Server) GetGroup(ctx context.Context, request generated.GetGroupRequestObject) (generated.GetGroupResponseObject, error) {
	details, err := s.Groups.GetDetails(ctx, getUserID(ctx), request.ID)
	return generated.GetGroup200JSONResponse{
		Group: s.toGroup(ctx, details.Group),
		Members: convertAll(details.Members, func(member group.Member) generated.GroupMember {
			role := getGroupRole(details.Group, member.UserID)
			return generated.GroupMember{UserID: member.UserID, Phone: member.Phone, Role: role, JoinedAt: member.CreatedAt}
		}),
		PendingMembers: convertAll(details.Invitations, toPendingMember),
	}, err
}

func (s *Server) RenameGroup(ctx context.Context, request generated.RenameGroupRequestObject) (generated.RenameGroupResponseObject, error) {
	renamed, err := s.Groups.Rename(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return generated.RenameGroup200JSONResponse(s.toGroup(ctx, renamed)), err
}

func (s *Server) DeleteGroup(ctx context.Context, request generated.DeleteGroupRequestObject) (generated.DeleteGroupResponseObject, error) {
	return generated.DeleteGroup204Response{}, s.Groups.Delete(ctx, getUserID(ctx), request.ID)
}

func (s *Server) RemoveGroupMember(ctx context.Context, request generated.RemoveGroupMemberRequestObject) (generated.RemoveGroupMemberResponseObject, error) {
	return generated.RemoveGroupMember204Response{}, s.Groups.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (s *Server) InviteGroupMember(ctx context.Context, request generated.InviteGroupMemberRequestObject) (generated.InviteGroupMemberResponseObject, error) {
	invitation, err := s.Groups.Invite(ctx, getUserID(ctx), request.ID, request.Body.Phone)
	return generated.InviteGroupMember201JSONResponse(toPendingMember(invitation)), err
}

func (s *Server) ListGroupInvitations(ctx context.Context, _ generated.ListGroupInvitationsRequestObject) (generated.ListGroupInvitationsResponseObject, error) {
	invitations, err := s.Groups.ListInvitations(ctx, getUserID(ctx))
	items := convertAll(invitations, func(invitation group.Invitation) generated.GroupInvitation {
		return generated.GroupInvitation{ID: invitation.ID, Group: toGroupPreview(invitation.Group, false), CreatedAt: invitation.CreatedAt}
	})
	return generated.ListGroupInvitations200JSONResponse{Items: items}, err
}

func (s *Server) AcceptGroupInvitation(ctx context.Context, request generated.AcceptGroupInvitationRequestObject) (generated.AcceptGroupInvitationResponseObject, error) {
	joined, err := s.Groups.AcceptInvitation(ctx, getUserID(ctx), request.ID)
	return generated.AcceptGroupInvitation200JSONResponse(s.toGroup(ctx, joined)), err
}

func (s *Server) DeleteGroupInvitation(ctx context.Context, request generated.DeleteGroupInvitationRequestObject) (generated.DeleteGroupInvitationResponseObject, error) {
	return generated.DeleteGroupInvitation204Response{}, s.Groups.DeleteInvitation(ctx, getUserID(ctx), request.ID)
}

func (s *Server) ResetGroupLink(ctx context.Context, request generated.ResetGroupLinkRequestObject) (generated.ResetGroupLinkResponseObject, error) {
	changed, err := s.Groups.ResetLink(ctx, getUserID(ctx), request.ID)
	return generated.ResetGroupLink200JSONResponse(s.toGroup(ctx, changed)), err
}

func (s *Server) PreviewGroupLink(ctx context.Context, request generated.PreviewGroupLinkRequestObject) (generated.PreviewGroupLinkResponseObject, error) {
	linked, isMember, err := s.Groups.PreviewLink(ctx, getUserID(ctx), request.Code)
	return generated.PreviewGroupLink200JSONResponse(toGroupPreview(linked, isMember)), err
}

func (s *Server) JoinGroup(ctx context.Context, request generated.JoinGroupRequestObject) (generated.JoinGroupResponseObject, error) {
	joined, err := s.Groups.JoinByLink(ctx, getUserID(ctx), request.Code)
	return generated.JoinGroup200JSONResponse(s.toGroup(ctx, joined)), err
}

func (s *Server) GetGroupLinkPage(ctx context.Context, request generated.GetGroupLinkPageRequestObject) (generated.GetGroupLinkPageResponseObject, error) {
	linked, err := s.Groups.GetByLink(ctx, request.Code)
	if apperror.HasKind(err, apperror.NotFound) {
		err = sharelink.ErrGone
	}
	if err != nil {
		return nil, explainGoneLink(ctx, err)
	}
	page, err := sharelink.RenderInvitationPage(getGinContext(ctx).GetHeader("Accept-Language"), linked.Name, linked.MemberCount, linked.InviteCode)
	if err != nil {
		return nil, err
	}
	return nil, writeSharePage(ctx, page)
}

// toGroup shows the invitation link only to the owner.
func (s *Server) toGroup(ctx context.Context, joined group.Group) generated.Group {
	converted := generated.Group{
		ID:          joined.ID,
		Name:        joined.Name,
		OwnerID:     joined.OwnerID,
		Role:        getGroupRole(joined, getUserID(ctx)),
		MemberCount: joined.MemberCount,
		CreatedAt:   joined.CreatedAt,
	}
	if converted.Role == generated.GroupRoleOwner {
		converted.InviteCode, converted.InviteURL = &joined.InviteCode, new(s.Groups.GetInviteURL(joined))
	}
	return converted
}

func getGroupRole(joined group.Group, userID uuid.UUID) generated.GroupRole {
	if joined.OwnerID == userID {
		return generated.GroupRoleOwner
	}
	return generated.GroupRoleMember
}

func toGroupPreview(offered group.Group, isMember bool) generated.GroupPreview {
	return generated.GroupPreview{ID: offered.ID, Name: offered.Name, OwnerPhone: offered.OwnerPhone, MemberCount: offered.MemberCount, IsMember: isMember}
}

func toPendingMember(invitation group.Invitation) generated.PendingGroupMember {
	return generated.PendingGroupMember{ID: invitation.ID, Phone: invitation.Phone, CreatedAt: invitation.CreatedAt}
}
